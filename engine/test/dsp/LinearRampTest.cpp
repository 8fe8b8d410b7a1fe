#include <gtest/gtest.h>

#include "dsp/LinearRamp.h"

namespace undertone::test {
namespace {

TEST(LinearRamp, ArrivesExactlyAtItsTarget) {
  LinearRamp ramp(0.1f);
  ramp.setTarget(0.7f, 333);

  EXPECT_LT(ramp.advanceFrames(332), 0.7f);
  EXPECT_EQ(ramp.advanceFrames(), 0.7f);
}

TEST(LinearRamp, StartsANewRampFromTheCurrentValue) {
  LinearRamp ramp;
  ramp.setTarget(1, 100);
  ramp.advanceFrames(50);

  ramp.setTarget(0, 10);

  EXPECT_FLOAT_EQ(ramp.advanceFrames(), 0.45f);
}

TEST(LinearRamp, KeepsItsScheduleWhenTheTargetIsRepeated) {
  LinearRamp ramp;
  ramp.setTarget(1, 100);
  ramp.advanceFrames(50);

  ramp.setTarget(1, 100);

  EXPECT_EQ(ramp.advanceFrames(50), 1);
}

}  // namespace
}  // namespace undertone::test
