#pragma once

#include <string>

namespace undertone::test {

// Returns the true peak of a stereo file in dBFS, as ffmpeg's ebur128 filter measures it.
double measureTruePeakDecibels(const std::string& path);

}  // namespace undertone::test
