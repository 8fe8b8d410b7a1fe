#include "codec/StreamDecoder.h"

#include <algorithm>

namespace undertone {
namespace {

// A jump of the timestamps within these bounds is lost packets, and is filled with silence so that
// later frames keep their index.
constexpr int64_t kMinGapFrameCount = 512;
constexpr int64_t kMaxGapFrameCount = 1 << 20;

// A seek that lands too late for its pre-roll starts over this much earlier, and again with a
// multiple.
constexpr int64_t kSeekRetryMs = 2000;
constexpr int64_t kSeekRetryFactor = 4;

constexpr int64_t kTailDurationMs = 1000;

std::optional<int64_t> readLastTimestamp(Demuxer& demuxer) {
  std::optional<int64_t> timestamp;
  while (const AVPacket* packet = demuxer.readPacket()) {
    if (packet->pts != AV_NOPTS_VALUE) {
      timestamp = packet->pts;
    }
  }
  return timestamp;
}

}  // namespace

void checkDurationLimit(int64_t duration, AVRational timeBase) {
  if (av_compare_ts(duration, timeBase, kMaxTrackDurationMs, kMillisecond) > 0) {
    throw EngineError(ErrorCode::kTrackTooLong,
                      "durationMs " +
                          std::to_string(av_rescale_q(duration, timeBase, kMillisecond)) +
                          " exceeds the limit of " + std::to_string(kMaxTrackDurationMs));
  }
}

StreamDecoder::StreamDecoder(SharedFile file, ByteRange range, std::optional<int> outputSampleRate,
                             std::shared_ptr<SeekIndex> seekIndex)
    : file_(std::move(file)), range_(range), seekIndex_(std::move(seekIndex)) {
  const AVFrame& firstFrame = openStream();
  const Container& container = demuxer_->getContainer();
  properties_ = {container.getFileFormat(), outputSampleRate.value_or(firstFrame.sample_rate),
                 firstFrame.ch_layout.nb_channels, codec_->getBitsPerSample()};
  checkAudioLimits(properties_.channelCount, firstFrame.sample_rate);
  timeBase_ = demuxer_->getTimeBase();

  if (const auto duration = demuxer_->getDeclaredDuration()) {
    checkDurationLimit(*duration, timeBase_);
    const int64_t frameCount = av_rescale_q(*duration, timeBase_, {1, getSampleRate()});
    if (demuxer_->hasPadding()) {
      endPosition_ = frameCount;
    }
    if (demuxer_->isDurationVerified()) {
      frameCount_ = frameCount;
    }
  }

  // A raw stream's encoder delay has negative timestamps. Elsewhere FFmpeg has already removed it.
  if (container.isRawStream()) {
    seekIndex_ = seekIndex_ ? seekIndex_ : std::make_shared<SeekIndex>(file_);
    originTimestamp_ = std::max<int64_t>(firstFrame.pts, 0);
  } else if (firstFrame.pts != AV_NOPTS_VALUE) {
    originTimestamp_ = firstFrame.pts;
  }
  converter_.emplace(getSampleRate());
  restartBufferAt(firstFrame);
}

std::unique_ptr<StreamDecoder> StreamDecoder::createSibling() const {
  return std::make_unique<StreamDecoder>(file_, range_, getSampleRate(), seekIndex_);
}

int64_t StreamDecoder::measureFrameCount() {
  if (!frameCount_) {
    const auto sibling = createSibling();
    const int64_t lastPacketIndex = convertToFrameIndex(sibling->findLastPacketTimestamp());
    checkDurationLimit(lastPacketIndex, {1, getSampleRate()});
    sibling->seekStream(lastPacketIndex);
    while (sibling->fillBuffer()) {
    }
    frameCount_ = std::clamp<int64_t>(sibling->getBufferEnd(), 0, endPosition_);
  }
  return *frameCount_;
}

size_t StreamDecoder::readFrames(std::span<StereoFrame> output) {
  // The buffer is ahead only after a seek that threw, or when the file has been overwritten.
  position_ = std::max(position_, bufferPosition_);
  size_t totalCount = 0;
  while (totalCount < output.size() && position_ < endPosition_) {
    const int64_t availableCount = std::min(getBufferEnd(), endPosition_) - position_;
    if (availableCount <= 0) {
      if (!fillBuffer()) {
        break;
      }
      continue;
    }
    const size_t count = std::min<size_t>(output.size() - totalCount, availableCount);
    std::copy_n(buffer_.begin() + (position_ - bufferPosition_), count,
                output.begin() + totalCount);
    position_ += count;
    totalCount += count;
  }
  return totalCount;
}

void StreamDecoder::seekToFrame(int64_t frameIndex) {
  const int64_t maxFrameIndex = convertMsToFrames(kMaxTrackDurationMs);
  position_ = std::clamp<int64_t>(frameIndex, 0, maxFrameIndex);
  const bool isBuffered = position_ >= bufferPosition_ && position_ <= getBufferEnd();
  if (!isBuffered) {
    seekStream(position_);
  }
}

bool StreamDecoder::extendSeekIndex() {
  return seekIndex_ && seekIndex_->scanNextPackets();
}

// Returns the first frame.
const AVFrame& StreamDecoder::openStream() {
  auto demuxer = std::make_unique<Demuxer>(file_, range_);
  codec_ = std::make_unique<AudioCodec>(*demuxer);
  demuxer_ = std::move(demuxer);
  const AVFrame* frame = codec_->decodeFrame(*demuxer_);
  if (frame == nullptr) {
    throw EngineError(ErrorCode::kDecodeFailed, "The file has no decodable audio frame");
  }
  return *frame;
}

// Leaves the buffer at or before `frameIndex`; readFrames decodes the rest of the way.
void StreamDecoder::seekStream(int64_t frameIndex) {
  const int64_t preRollCount = convertMsToFrames(codec_->getPreRollMs());
  const int64_t preRollIndex = frameIndex - preRollCount;
  for (int64_t margin = 0; preRollIndex - margin > 0;
       margin = std::max(margin * kSeekRetryFactor, convertMsToFrames(kSeekRetryMs))) {
    if (startDecodingAt(preRollIndex - margin) &&
        bufferPosition_ <= frameIndex - preRollCount / 2) {
      return;
    }
  }
  // Only a new demuxer and codec are certain to remove the encoder delay again.
  restartBufferAt(openStream());
}

// Loads the first frame from about `frameIndex` whose timestamp is known, or returns false.
bool StreamDecoder::startDecodingAt(int64_t frameIndex) {
  const int64_t timestamp = convertToTimestamp(frameIndex);
  if (!seekDemuxer(timestamp)) {
    return false;
  }
  codec_->restartAt(timestamp);
  while (const AVFrame* frame = codec_->decodeFrame(*demuxer_)) {
    if (frame->pts != AV_NOPTS_VALUE) {
      restartBufferAt(*frame);
      return true;
    }
  }
  return false;
}

bool StreamDecoder::seekDemuxer(int64_t timestamp) {
  if (!seekIndex_) {
    return demuxer_->seekToTimestamp(timestamp);
  }
  const auto point = seekIndex_->findPoint(timestamp);
  return point && demuxer_->seekToPoint(*point);
}

// Moves the demuxer, so a call of seekStream must follow.
int64_t StreamDecoder::findLastPacketTimestamp() {
  const int64_t declaredEnd = demuxer_->getDeclaredDuration().value_or(0);
  const int64_t tailTimestamp =
      seekIndex_ ? std::numeric_limits<int64_t>::max()
                 : declaredEnd - av_rescale_q(kTailDurationMs, kMillisecond, timeBase_);
  if (tailTimestamp > 0 && seekDemuxer(tailTimestamp)) {
    if (const auto timestamp = readLastTimestamp(*demuxer_)) {
      return *timestamp;
    }
  }
  Demuxer scanner(file_, range_);
  return readLastTimestamp(scanner).value_or(originTimestamp_);
}

void StreamDecoder::restartBufferAt(const AVFrame& frame) {
  converter_->resetState();
  converter_->convertFrame(frame, buffer_);
  bufferPosition_ = frame.pts != AV_NOPTS_VALUE ? convertToFrameIndex(frame.pts) : 0;
}

// Replaces the buffer with the frames that follow it, or returns false at the end of the stream.
bool StreamDecoder::fillBuffer() {
  const AVFrame* frame = codec_->decodeFrame(*demuxer_);
  if (frame == nullptr) {
    return false;
  }
  bufferPosition_ = getBufferEnd();
  converter_->convertFrame(*frame, buffer_);
  if (frame->pts != AV_NOPTS_VALUE) {
    const int64_t gapCount = convertToFrameIndex(frame->pts) - bufferPosition_;
    if (gapCount >= kMinGapFrameCount && gapCount <= kMaxGapFrameCount) {
      buffer_.insert(buffer_.begin(), gapCount, StereoFrame{});
    }
  }
  return true;
}

// A damaged file can hold any timestamp, so the result is bounded well inside int64_t.
int64_t StreamDecoder::convertToFrameIndex(int64_t timestamp) const {
  constexpr int64_t kBound = int64_t{1} << 48;
  const int64_t elapsed = av_sat_sub64(timestamp, originTimestamp_);
  return std::clamp(av_rescale_q(elapsed, timeBase_, {1, getSampleRate()}), -kBound, kBound);
}

int64_t StreamDecoder::convertToTimestamp(int64_t frameIndex) const {
  return av_sat_add64(originTimestamp_, av_rescale_q(frameIndex, {1, getSampleRate()}, timeBase_));
}

}  // namespace undertone
