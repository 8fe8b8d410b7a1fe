#pragma once

#include <cstddef>
#include <string>
#include <utility>
#include <variant>
#include <vector>

namespace undertone {

// No argument nests deeper; the limit ends the conversion of a cyclic object.
constexpr int kMaxValueDepth = 8;

// A JavaScript value that belongs to no runtime, and so may cross threads. Null stands for
// undefined too. Strings are UTF-8.
struct Value {
  struct Property;
  using Array = std::vector<Value>;
  using Object = std::vector<Property>;

  Value();
  Value(bool boolean);
  Value(double number);
  Value(const char* text);
  Value(std::string text);
  Value(Array elements);
  Value(Object properties);

  std::variant<std::nullptr_t, bool, double, std::string, Array, Object> data;
};

struct Value::Property {
  std::string name;
  Value value;
};

// Defined here because they need Property to be complete.
inline Value::Value() : data(nullptr) {}
inline Value::Value(bool boolean) : data(boolean) {}
inline Value::Value(double number) : data(number) {}
inline Value::Value(const char* text) : data(std::string(text)) {}
inline Value::Value(std::string text) : data(std::move(text)) {}
inline Value::Value(Array elements) : data(std::move(elements)) {}
inline Value::Value(Object properties) : data(std::move(properties)) {}

}  // namespace undertone
