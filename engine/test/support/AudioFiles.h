#pragma once

#include <filesystem>
#include <random>
#include <string>
#include <vector>

#include "support/Signals.h"

namespace undertone::test {

// A unique directory that is deleted with its content on destruction.
class TemporaryDirectory {
 public:
  TemporaryDirectory();
  ~TemporaryDirectory();
  TemporaryDirectory(const TemporaryDirectory&) = delete;
  TemporaryDirectory& operator=(const TemporaryDirectory&) = delete;

  std::string getPath() const { return path_; }
  std::string getPath(const std::string& fileName) const { return path_ / fileName; }

 private:
  std::filesystem::path path_;
};

std::string readBytes(const std::string& path);
void writeBytes(const std::string& path, const std::string& bytes);

// Overwrites a few bytes, half of them in the header, and truncates one result in four.
std::string corruptBytes(std::string bytes, std::mt19937& random);

// Runs a program and returns its standard output; throws when it fails.
std::string runProgram(const std::vector<std::string>& arguments);

// Runs the ffmpeg program, which may overwrite its output file.
std::string runFfmpeg(const std::vector<std::string>& arguments);

// Writes a 32-bit float stereo WAV file, and returns `path`.
std::string writeWav(const std::string& path, SignalView signal, int sampleRate);

// Encodes `signal` with the ffmpeg program, and returns `path`. The extension selects the format,
// and `outputOptions` are such as {"-q:a", "4"}.
std::string writeEncodedFile(const std::string& path, SignalView signal, int sampleRate,
                             const std::vector<std::string>& outputOptions = {});

// Decodes a whole file with the engine's Decoder, at the file's own sample rate.
Signal decodeFile(const std::string& path);

}  // namespace undertone::test
