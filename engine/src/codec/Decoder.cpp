#include "codec/Decoder.h"

#include "codec/OggChain.h"

namespace undertone {

Decoder::Decoder(SharedFile file) : file_(std::move(file)) {
  const std::vector<ByteRange> ranges = splitOggChain(*file_);
  links_ = {{ranges.front()}};
  stream_ = std::make_unique<StreamDecoder>(file_, ranges.front(), std::nullopt);
  properties_ = stream_->getProperties();
  appendLinks(std::span(ranges).subspan(1));
}

Decoder::Decoder(const Decoder& other)
    : file_(other.file_),
      links_(other.links_),
      properties_(other.properties_),
      frameCount_(other.frameCount_) {
  stream_ = other.linkIndex_ == 0 ? other.stream_->createSibling() : openStream(links_[0].range);
}

std::unique_ptr<Decoder> Decoder::createSibling() const {
  return std::unique_ptr<Decoder>(new Decoder(*this));
}

int64_t Decoder::measureFrameCount() {
  if (!frameCount_) {
    frameCount_ = stream_->measureFrameCount();
  }
  return *frameCount_;
}

size_t Decoder::readFrames(std::span<StereoFrame> output) {
  size_t frameCount = stream_->readFrames(output);
  while (frameCount < output.size() && linkIndex_ + 1 < links_.size()) {
    selectLink(linkIndex_ + 1);
    frameCount += stream_->readFrames(output.subspan(frameCount));
  }
  return frameCount;
}

void Decoder::seekToFrame(int64_t frameIndex) {
  size_t linkIndex = links_.size() - 1;
  while (linkIndex > 0 && links_[linkIndex].startFrame > frameIndex) {
    --linkIndex;
  }
  selectLink(linkIndex);
  stream_->seekToFrame(frameIndex - links_[linkIndex].startFrame);
}

// A link that does not decode, such as one that is truncated in its headers, is left out.
void Decoder::appendLinks(std::span<const ByteRange> ranges) {
  for (const ByteRange range : ranges) {
    const int64_t startFrame = measureFrameCount();
    try {
      frameCount_ = startFrame + openStream(range)->measureFrameCount();
      links_.push_back({range, startFrame});
    } catch (const EngineError& error) {
      if (error.getCode() != ErrorCode::kDecodeFailed &&
          error.getCode() != ErrorCode::kUnsupportedFormat) {
        throw;
      }
    }
    checkDurationLimit(*frameCount_, {1, getSampleRate()});
  }
}

std::unique_ptr<StreamDecoder> Decoder::openStream(ByteRange range) const {
  return std::make_unique<StreamDecoder>(file_, range, getSampleRate());
}

void Decoder::selectLink(size_t linkIndex) {
  if (linkIndex != linkIndex_) {
    stream_ = openStream(links_[linkIndex].range);
    linkIndex_ = linkIndex;
  }
}

}  // namespace undertone
