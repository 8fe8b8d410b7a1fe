#include <cmath>

#include "export/EncodingPipeline.h"
#include "export/ExportFixture.h"
#include "export/Mp3Splice.h"

namespace undertone::test {
namespace {

const OutputProperties kMp3 = {ExportFormat::kMp3, kSourceRate, 128};

// A chord with decaying noise bursts, which fill and drain the bit reservoir.
Signal createDrumPattern(double durationSeconds) {
  Signal signal = createTones({110, 277, 659, 2217}, durationSeconds, kSourceRate, 0.1);
  const Signal noise = createNoise(durationSeconds, kSourceRate, 0.4);
  for (size_t index = 0; index < signal.size(); ++index) {
    signal[index] = signal[index] + noise[index] * std::exp(index % 16000 / -1500.0f);
  }
  return signal;
}

Signal encodeAndDecode(decltype(encodeSerially) encode, SignalView signal) {
  const TemporaryDirectory directory;
  const std::string path = directory.getPath("output.mp3");
  const FrameReader readFrames = [&](std::span<StereoFrame> output) {
    const size_t frameCount = std::min(output.size(), signal.size());
    std::copy_n(signal.begin(), frameCount, output.begin());
    signal = signal.subspan(frameCount);
    return frameCount;
  };
  encode(readFrames, kMp3, *openFileForWriting(path), false);
  return decodeFile(path);
}

// Returns the largest excess, in any 100 ms, of the parallel coding error over the serial one.
double measureWorstLossDecibels(const Signal& input) {
  Signal serial = encodeAndDecode(encodeSerially, input);
  Signal parallel = encodeAndDecode(encodeMp3InParallel, input);
  EXPECT_EQ(parallel.size(), input.size());
  for (size_t index = 0; index < input.size(); ++index) {
    serial.at(index) = serial.at(index) - input[index];
    parallel.at(index) = parallel.at(index) - input[index];
  }
  constexpr size_t kWindowFrameCount = kSourceRate / 10;
  double worstRatio = 0;
  for (size_t index = 0; index + kWindowFrameCount <= input.size(); index += kWindowFrameCount) {
    worstRatio =
        std::max(worstRatio, measureRms(SignalView(parallel).subspan(index, kWindowFrameCount)) /
                                 measureRms(SignalView(serial).subspan(index, kWindowFrameCount)));
  }
  return convertToDecibels(worstRatio);
}

PacketList encodePackets(SignalView signal, int64_t firstFrameIndex) {
  PacketList packets;
  Encoder(kMp3, firstFrameIndex).encodeFrames(signal, packets, false);
  return packets;
}

TEST(EncodeMp3InParallel, NoWindowIsMoreThan1DecibelWorseThanSerialEncoding) {
  EXPECT_LT(measureWorstLossDecibels(createDrumPattern(42)), 1);
}

TEST(EncodeMp3InParallel, HasTheSerialLengthAroundTheEndOfTheFirstOverlap) {
  for (const size_t frameCount : {92159, 92160, 92161}) {
    const Signal input(frameCount, {0.1f, 0.1f});

    EXPECT_EQ(encodeAndDecode(encodeMp3InParallel, input).size(),
              encodeAndDecode(encodeSerially, input).size());
  }
}

TEST(SpliceMp3Packets, JoinsTwoEncodingsWithoutAGapInTheTimestamps) {
  constexpr int kStartIndex = kMp3PaddingPeriod * kMp3PacketFrameCount;
  const Signal signal = createDrumPattern(5);
  PacketList packets = encodePackets(SignalView(signal).first(3 * kStartIndex), 0);
  PacketList continuation = encodePackets(SignalView(signal).subspan(kStartIndex), kStartIndex);
  const int64_t lastTimestamp = continuation.back()->pts;

  ASSERT_TRUE(spliceMp3Packets(packets, continuation));

  EXPECT_EQ(packets.back()->pts, lastTimestamp);
  EXPECT_EQ(lastTimestamp - packets.front()->pts, (std::ssize(packets) - 1) * kMp3PacketFrameCount);
}

TEST(SpliceMp3Packets, RefusesEncodingsWhoseReservoirsNeverAgree) {
  PacketList packets = encodePackets(createNoise(2, kSourceRate), 0);
  PacketList continuation = encodePackets(Signal(2 * kSourceRate), 0);
  const size_t packetCount = packets.size();

  EXPECT_FALSE(spliceMp3Packets(packets, continuation));
  EXPECT_EQ(packets.size(), packetCount);
}

}  // namespace
}  // namespace undertone::test
