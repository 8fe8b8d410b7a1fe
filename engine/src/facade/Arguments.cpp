#include "facade/Arguments.h"

#include <fcntl.h>

#include <cmath>
#include <limits>

#include "core/EngineError.h"

namespace undertone {
namespace {

constexpr double kMaxSafeInteger = 9'007'199'254'740'991;

const Value kNull;

bool isOpenDescriptor(double number) {
  return number >= 0 && number <= std::numeric_limits<int>::max() && std::trunc(number) == number &&
         fcntl(static_cast<int>(number), F_GETFD) != -1;
}

std::string describeValue(const Value& value) {
  if (const auto* number = std::get_if<double>(&value.data)) {
    return std::to_string(*number);
  }
  if (const auto* text = std::get_if<std::string>(&value.data)) {
    return '"' + *text + '"';
  }
  return std::holds_alternative<std::nullptr_t>(value.data) ? "no value" : "another type";
}

}  // namespace

template <typename Type>
const Type& Argument::getAs(const char* typeName) const {
  if (!std::holds_alternative<Type>(value_.data)) {
    throwInvalid(typeName);
  }
  return std::get<Type>(value_.data);
}

void Argument::throwInvalid(const std::string& expectation) const {
  throw EngineError(ErrorCode::kInvalidArgument,
                    name_ + " must be " + expectation + ", got " + describeValue(value_));
}

bool Argument::isNull() const {
  return std::holds_alternative<std::nullptr_t>(value_.data);
}

bool Argument::getBoolean() const {
  return getAs<bool>("a boolean");
}

double Argument::getNumber() const {
  const double number = getAs<double>("a number");
  if (!std::isfinite(number)) {
    throwInvalid("a finite number");
  }
  return number;
}

std::int64_t Argument::getInteger() const {
  const double number = getNumber();
  if (std::trunc(number) != number || std::abs(number) > kMaxSafeInteger) {
    throwInvalid("an integer");
  }
  return static_cast<std::int64_t>(number);
}

std::string Argument::getString() const {
  return getAs<std::string>("a string");
}

std::string Argument::getPath() const {
  std::string path = getString();
  if (path.empty() || path.find('\0') != std::string::npos) {
    throwInvalid("a non-empty path without NUL characters");
  }
  return path;
}

SharedFile Argument::getFile() const {
  const auto file = files_.find(getNumber());
  if (file == files_.end()) {
    throwInvalid("an open file descriptor");
  }
  return file->second;
}

std::vector<Argument> Argument::getElements() const {
  std::vector<Argument> elements;
  for (const Value& element : getAs<Value::Array>("an array")) {
    elements.emplace_back(element, name_ + "[" + std::to_string(elements.size()) + "]", files_);
  }
  return elements;
}

Argument Argument::getProperty(std::string_view name) const {
  const std::string qualifiedName = name_ + "." + std::string(name);
  for (const Value::Property& property : getAs<Value::Object>("an object")) {
    if (property.name == name) {
      return {property.value, qualifiedName, files_};
    }
  }
  return {kNull, qualifiedName, files_};
}

Arguments::Arguments(Value::Array values) : values_(std::move(values)) {
  for (const Value& value : values_) {
    adoptDescriptors(value);
  }
}

Argument Arguments::getArgument(size_t index, std::string name) const {
  return {index < values_.size() ? values_[index] : kNull, std::move(name), files_};
}

void Arguments::adoptDescriptors(const Value& value) {
  const auto* properties = std::get_if<Value::Object>(&value.data);
  if (properties == nullptr) {
    return;
  }
  for (const Value::Property& property : *properties) {
    const auto* number = std::get_if<double>(&property.value.data);
    if (property.name == "fileDescriptor" && number != nullptr && isOpenDescriptor(*number) &&
        !files_.contains(*number)) {
      files_[*number] = adoptFileDescriptor(static_cast<int>(*number));
    }
    adoptDescriptors(property.value);
  }
}

}  // namespace undertone
