#include <gtest/gtest.h>

#include <limits>

#include "dsp/DenormalGuard.h"

namespace undertone::test {
namespace {

float computeDenormal() {
  volatile float smallestNormal = std::numeric_limits<float>::min();
  volatile float result = smallestNormal / 2;
  return result;
}

TEST(DenormalGuard, FlushesDenormalsOnlyWhileInScope) {
  float guardedResult = 1;
  {
    DenormalGuard guard;
    guardedResult = computeDenormal();
  }

  EXPECT_EQ(guardedResult, 0);
  EXPECT_GT(computeDenormal(), 0);
}

}  // namespace
}  // namespace undertone::test
