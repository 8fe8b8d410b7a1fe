#pragma once

#include <concepts>
#include <cstdint>
#include <optional>
#include <span>

#include "facade/Value.h"

namespace undertone {

inline Value createValue(std::integral auto integer) {
  return static_cast<double>(integer);
}

inline Value createValue(const std::string& text) {
  return text;
}

template <typename Type>
Value createValue(const std::optional<Type>& optional) {
  return optional ? createValue(*optional) : Value();
}

inline Value createValue(std::span<const uint8_t> bytes) {
  Value::Array elements;
  elements.reserve(bytes.size());
  for (const uint8_t byte : bytes) {
    elements.emplace_back(static_cast<double>(byte));
  }
  return elements;
}

}  // namespace undertone
