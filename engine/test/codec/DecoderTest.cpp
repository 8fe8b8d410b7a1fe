#include "codec/Decoder.h"

#include <gtest/gtest.h>

#include "support/AudioFiles.h"

namespace undertone::test {

TEST(Decoder, RemovesEncoderDelayAndPadding) {
  const TemporaryDirectory directory;
  const Signal signal = createTones({440}, 1, 44100);
  for (const char* name : {"a.mp3", "a.flac", "a.wav"}) {
    EXPECT_EQ(decodeFile(writeEncodedFile(directory.getPath(name), signal, 44100)).size(), 44100u);
  }
}

}  // namespace undertone::test
