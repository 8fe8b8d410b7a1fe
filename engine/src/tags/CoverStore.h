#pragma once

#include <cstdint>
#include <span>
#include <string>

#include "io/File.h"

namespace undertone {

// Any thread. Writes <hash>.jpg and <hash>-small.jpg unless they exist, and returns the first name.
// Throws kInvalidImage or kCoverTooLarge.
std::string storeCover(std::span<const uint8_t> imageBytes, const std::string& coverDirectory);
std::string storeCover(const File& imageFile, const std::string& coverDirectory);

}  // namespace undertone
