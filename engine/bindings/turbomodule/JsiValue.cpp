#include "JsiValue.h"

namespace facebook::react {
namespace {

using undertone::Value;

struct JsiValueFactory {
  jsi::Runtime& runtime;

  jsi::Value operator()(std::nullptr_t) const { return jsi::Value::null(); }
  jsi::Value operator()(bool boolean) const { return boolean; }
  jsi::Value operator()(double number) const { return number; }

  jsi::Value operator()(const std::string& text) const {
    return jsi::String::createFromUtf8(runtime, text);
  }

  jsi::Value operator()(const Value::Array& elements) const {
    jsi::Array array(runtime, elements.size());
    for (size_t index = 0; index < elements.size(); ++index) {
      array.setValueAtIndex(runtime, index, std::visit(*this, elements[index].data));
    }
    return array;
  }

  jsi::Value operator()(const Value::Object& properties) const {
    jsi::Object object(runtime);
    for (const auto& [name, value] : properties) {
      object.setProperty(runtime, name.c_str(), std::visit(*this, value.data));
    }
    return object;
  }
};

Value convertFromJsi(jsi::Runtime& runtime, const jsi::Value& value, int depth);

Value convertArray(jsi::Runtime& runtime, const jsi::Array& array, int depth) {
  Value::Array elements;
  for (size_t index = 0; index < array.size(runtime); ++index) {
    elements.push_back(convertFromJsi(runtime, array.getValueAtIndex(runtime, index), depth + 1));
  }
  return elements;
}

Value convertObject(jsi::Runtime& runtime, const jsi::Object& object, int depth) {
  Value::Object properties;
  const jsi::Array names = object.getPropertyNames(runtime);
  for (size_t index = 0; index < names.size(runtime); ++index) {
    const jsi::String name = names.getValueAtIndex(runtime, index).toString(runtime);
    properties.push_back({name.utf8(runtime),
                          convertFromJsi(runtime, object.getProperty(runtime, name), depth + 1)});
  }
  return properties;
}

Value convertFromJsi(jsi::Runtime& runtime, const jsi::Value& value, int depth) {
  if (value.isBool()) {
    return value.getBool();
  }
  if (value.isNumber()) {
    return value.getNumber();
  }
  if (value.isString()) {
    return value.getString(runtime).utf8(runtime);
  }
  if (!value.isObject() || depth > undertone::kMaxValueDepth) {
    return {};
  }
  const jsi::Object object = value.getObject(runtime);
  if (object.isFunction(runtime)) {
    return {};
  }
  return object.isArray(runtime) ? convertArray(runtime, object.getArray(runtime), depth)
                                 : convertObject(runtime, object, depth);
}

}  // namespace

Value Bridging<Value>::fromJs(jsi::Runtime& runtime, const jsi::Object& object) {
  return convertFromJsi(runtime, jsi::Value(runtime, object), 0);
}

jsi::Value Bridging<Value>::toJs(jsi::Runtime& runtime, const Value& value) {
  return std::visit(JsiValueFactory{runtime}, value.data);
}

}  // namespace facebook::react
