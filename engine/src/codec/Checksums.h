#pragma once

#include <cstdint>
#include <span>
#include <string>

#include "io/File.h"

// Each function may run on any thread, and returns 32 hexadecimal digits.
namespace undertone {

std::string getBytesChecksum(std::span<const uint8_t> bytes);

std::string getFileChecksum(const File& file);

// Hashes every audio packet; tags do not affect the result.
std::string getAudioChecksum(const SharedFile& file);

// Hashes the length and two short excerpts of the audio packets; tags do not affect the result.
std::string getAudioFingerprint(const SharedFile& file, int64_t frameCount);

}  // namespace undertone
