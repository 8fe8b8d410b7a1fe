#include "support/TruePeak.h"

#include <algorithm>

#include "support/AudioFiles.h"

namespace undertone::test {

double measureTruePeakDecibels(const std::string& path) {
  const std::string report =
      runFfmpeg({"-i", path, "-af", "ebur128=peak=true:metadata=1,ametadata=print:file=-", "-f",
                 "null", "-"});
  // Each entry holds the maximum so far.
  const auto readLastValue = [&](const std::string& key) {
    return std::stod(report.substr(report.rfind(key) + key.size()));
  };
  return convertToDecibels(
      std::max(readLastValue("true_peaks_ch0="), readLastValue("true_peaks_ch1=")));
}

}  // namespace undertone::test
