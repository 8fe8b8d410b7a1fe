#pragma once

#include <cstdint>
#include <map>
#include <string>
#include <string_view>
#include <vector>

#include "facade/Value.h"
#include "io/File.h"

namespace undertone {

using FilesByDescriptor = std::map<double, SharedFile>;

// A view of one argument, or of a part of it. A getter throws kInvalidArgument, naming the
// argument, when the value has another type.
class Argument {
 public:
  Argument(const Value& value, std::string name, const FilesByDescriptor& files)
      : value_(value), name_(std::move(name)), files_(files) {}

  bool isNull() const;
  bool getBoolean() const;
  // Refuses NaN and the infinities.
  double getNumber() const;
  std::int64_t getInteger() const;
  std::string getString() const;
  // Refuses an empty string and a NUL character, at which the system would cut the path short.
  std::string getPath() const;
  // Returns the file of a `fileDescriptor` property.
  SharedFile getFile() const;
  std::vector<Argument> getElements() const;
  // A missing property is null.
  Argument getProperty(std::string_view name) const;

  [[noreturn]] void throwInvalid(const std::string& expectation) const;

 private:
  template <typename Type>
  const Type& getAs(const char* typeName) const;

  const Value& value_;
  std::string name_;
  const FilesByDescriptor& files_;
};

// The arguments of one call. Takes ownership of every `fileDescriptor` property before anything is
// validated, so that a refused call closes its descriptors too.
class Arguments {
 public:
  explicit Arguments(Value::Array values);

  // `name` appears in error messages. A missing argument is null.
  Argument getArgument(size_t index, std::string name) const;

 private:
  void adoptDescriptors(const Value& value);

  Value::Array values_;
  FilesByDescriptor files_;
};

}  // namespace undertone
