#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"
#include "dsp/EarBalance.h"

namespace undertone::test {
namespace {

TEST(EarBalance, IsBitExactAtFullVolume) {
  EarBalance balance(kSampleRate);
  const Signal input = createNoise(0.1, kSampleRate);

  EXPECT_EQ(processSignal(balance, input), input);
}

TEST(EarBalance, SilencesOneEarAndLeavesTheOther) {
  EarBalance balance(kSampleRate);
  const Signal input = createNoise(0.1, kSampleRate);

  balance.setGains(0, 1);
  const Signal output = processSignal(balance, input);

  EXPECT_EQ(measureRms(sliceSeconds(output, 0.03, 0.1, kSampleRate)), 0);
  EXPECT_EQ(measureRms(output, &StereoFrame::right), measureRms(input, &StereoFrame::right));
}

TEST(EarBalance, RampsToNewGains) {
  EarBalance balance(kSampleRate);

  balance.setGains(0, 0.5);
  const Signal output = processSignal(balance, Signal(kSampleRate / 10, {1, 1}));

  EXPECT_GT(output.front().left, 0.99);
  EXPECT_LT(measureDiscontinuity(output), 0.001);
  EXPECT_EQ(output.back(), (StereoFrame{0, 0.5}));
}

}  // namespace
}  // namespace undertone::test
