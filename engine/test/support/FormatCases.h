#pragma once

#include <gtest/gtest.h>

#include <optional>
#include <string>
#include <vector>

#include "support/AudioFiles.h"

namespace undertone::test {

struct FormatCase {
  std::string name;
  std::string extension;
  std::vector<std::string> encoderOptions;
  std::string fileFormat;
  std::optional<int> bitsPerSample;
  // Whether the file states its encoder delay and padding.
  bool isGapless;
};

inline void PrintTo(const FormatCase& formatCase, std::ostream* stream) {
  *stream << formatCase.name;
}

// AAC's noise substitution is off because its output is random.
inline std::vector<FormatCase> listFormatCases() {
  const std::vector<std::string> aacOptions = {"-aac_coder", "fast", "-aac_pns", "0"};
  return {
      {"VbrMp3", "mp3", {"-q:a", "4"}, "mp3", {}, true},
      {"HeaderlessMp3", "mp3", {"-q:a", "9", "-write_xing", "0"}, "mp3", {}, false},
      {"AacInM4a",
       "m4a",
       {"-aac_coder", "fast", "-aac_pns", "0", "-movflags", "+faststart"},
       "m4a",
       {},
       true},
      {"AlacInM4a", "m4a", {"-c:a", "alac", "-movflags", "+faststart"}, "m4a", 24, true},
      {"Adts", "aac", aacOptions, "aac", {}, false},
      {"Flac", "flac", {"-sample_fmt", "s16"}, "flac", 16, true},
      {"Wav", "wav", {}, "wav", 16, true},
      {"Aiff", "aiff", {"-write_id3v2", "1"}, "aiff", 16, true},
      {"Vorbis", "ogg", {"-c:a", "libvorbis"}, "ogg", {}, true},
      {"Opus", "opus", {"-c:a", "libopus", "-compression_level", "0"}, "opus", {}, true},
  };
}

// The base of a suite that runs once per supported format.
class FormatTest : public testing::TestWithParam<FormatCase> {
 protected:
  // Opus decodes at this rate only.
  static constexpr int kSampleRate = 48000;

  std::string writeTrack(SignalView signal, std::vector<std::string> outputOptions = {}) const {
    const FormatCase& format = GetParam();
    outputOptions.insert(outputOptions.end(), format.encoderOptions.begin(),
                         format.encoderOptions.end());
    return writeEncodedFile(directory_.getPath("track." + format.extension), signal, kSampleRate,
                            outputOptions);
  }

  TemporaryDirectory directory_;
};

}  // namespace undertone::test
