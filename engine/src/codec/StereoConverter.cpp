#include "codec/StereoConverter.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>

namespace undertone {
namespace {

constexpr double kMinus3Decibels = std::numbers::sqrt2 / 2;

// Float files may exceed full scale, but nothing above +18 dBFS is music.
constexpr float kMaxSampleMagnitude = 8;

struct ChannelGains {
  double left;
  double right;
};

// ITU-R BS.775 coefficients. Unlike libswresample's own matrix, this drops no height or wide
// channel.
ChannelGains getDownmixGains(AVChannel channel) {
  switch (channel) {
    case AV_CHAN_FRONT_LEFT:
    case AV_CHAN_STEREO_LEFT:
      return {1, 0};
    case AV_CHAN_FRONT_RIGHT:
    case AV_CHAN_STEREO_RIGHT:
      return {0, 1};
    case AV_CHAN_BACK_LEFT:
    case AV_CHAN_SIDE_LEFT:
    case AV_CHAN_FRONT_LEFT_OF_CENTER:
    case AV_CHAN_TOP_FRONT_LEFT:
    case AV_CHAN_TOP_BACK_LEFT:
    case AV_CHAN_WIDE_LEFT:
      return {kMinus3Decibels, 0};
    case AV_CHAN_BACK_RIGHT:
    case AV_CHAN_SIDE_RIGHT:
    case AV_CHAN_FRONT_RIGHT_OF_CENTER:
    case AV_CHAN_TOP_FRONT_RIGHT:
    case AV_CHAN_TOP_BACK_RIGHT:
    case AV_CHAN_WIDE_RIGHT:
      return {0, kMinus3Decibels};
    case AV_CHAN_LOW_FREQUENCY:
    case AV_CHAN_LOW_FREQUENCY_2:
      return {0, 0};
    default:
      return {kMinus3Decibels, kMinus3Decibels};
  }
}

// Returns the left row, then the right row, scaled so that full-scale input cannot clip.
std::vector<double> createDownmixMatrix(const AVChannelLayout& layout) {
  const int channelCount = layout.nb_channels;
  std::vector<double> matrix(2 * channelCount);
  for (int index = 0; index < channelCount; ++index) {
    const ChannelGains gains =
        channelCount == 1 ? ChannelGains{1, 1}
                          : getDownmixGains(av_channel_layout_channel_from_index(&layout, index));
    matrix[index] = gains.left;
    matrix[channelCount + index] = gains.right;
  }
  const auto rightRow = matrix.begin() + channelCount;
  const double maxRowSum = std::max({1.0, std::accumulate(matrix.begin(), rightRow, 0.0),
                                     std::accumulate(rightRow, matrix.end(), 0.0)});
  for (double& gain : matrix) {
    gain /= maxRowSum;
  }
  return matrix;
}

// The comparison is false for NaN too.
float sanitizeSample(float sample) {
  return std::abs(sample) <= kMaxSampleMagnitude ? sample : 0;
}

}  // namespace

StereoConverter::~StereoConverter() {
  av_channel_layout_uninit(&inputLayout_);
}

void StereoConverter::convertFrame(const AVFrame& input, std::vector<StereoFrame>& output) {
  if (!isConfiguredFor(input)) {
    configureFor(input);
  }
  output.resize(swr_get_out_samples(resampler_.get(), input.nb_samples));
  auto* outputBytes = reinterpret_cast<uint8_t*>(output.data());
  const int frameCount =
      swr_convert(resampler_.get(), &outputBytes, static_cast<int>(output.size()),
                  const_cast<const uint8_t**>(input.extended_data), input.nb_samples);
  output.resize(checkFfmpegResult(frameCount, ErrorCode::kDecodeFailed, "swr_convert"));
  for (StereoFrame& frame : output) {
    frame = {sanitizeSample(frame.left), sanitizeSample(frame.right)};
  }
}

bool StereoConverter::isConfiguredFor(const AVFrame& input) const {
  return resampler_ && input.sample_rate == inputSampleRate_ &&
         input.format == inputSampleFormat_ &&
         av_channel_layout_compare(&input.ch_layout, &inputLayout_) == 0;
}

void StereoConverter::configureFor(const AVFrame& input) {
  constexpr ErrorCode kCode = ErrorCode::kDecodeFailed;
  resampler_.reset();
  inputSampleRate_ = input.sample_rate;
  inputSampleFormat_ = input.format;
  checkFfmpegResult(av_channel_layout_copy(&inputLayout_, &input.ch_layout), kCode,
                    "av_channel_layout_copy");

  // The matrix alone decides the mix, so libswresample gets the default layout, which it accepts
  // for every channel count.
  const int channelCount = inputLayout_.nb_channels;
  AVChannelLayout defaultLayout;
  av_channel_layout_default(&defaultLayout, channelCount);
  AVChannelLayout stereoLayout;
  av_channel_layout_default(&stereoLayout, 2);

  SwrContext* context = nullptr;
  checkFfmpegResult(
      swr_alloc_set_opts2(&context, &stereoLayout, AV_SAMPLE_FMT_FLT, outputSampleRate_,
                          &defaultLayout, static_cast<AVSampleFormat>(input.format),
                          input.sample_rate, 0, nullptr),
      kCode, "swr_alloc_set_opts2");
  auto resampler = adoptFfmpegObject(context);
  if (channelCount != 2) {
    const bool hasLayout = inputLayout_.order != AV_CHANNEL_ORDER_UNSPEC;
    const auto matrix = createDownmixMatrix(hasLayout ? inputLayout_ : defaultLayout);
    checkFfmpegResult(swr_set_matrix(context, matrix.data(), channelCount), kCode,
                      "swr_set_matrix");
  }
  checkFfmpegResult(swr_init(context), kCode, "swr_init");
  resampler_ = std::move(resampler);
}

}  // namespace undertone
