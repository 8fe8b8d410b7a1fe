#include "NodeValue.h"

namespace undertone {
namespace {

struct NodeValueFactory {
  Napi::Env env;

  Napi::Value operator()(std::nullptr_t) const { return env.Null(); }
  Napi::Value operator()(bool boolean) const { return Napi::Boolean::New(env, boolean); }
  Napi::Value operator()(double number) const { return Napi::Number::New(env, number); }
  Napi::Value operator()(const std::string& text) const { return Napi::String::New(env, text); }

  Napi::Value operator()(const Value::Array& elements) const {
    Napi::Array array = Napi::Array::New(env, elements.size());
    for (uint32_t index = 0; index < elements.size(); ++index) {
      array.Set(index, convertToNode(env, elements[index]));
    }
    return array;
  }

  Napi::Value operator()(const Value::Object& properties) const {
    Napi::Object object = Napi::Object::New(env);
    for (const auto& [name, value] : properties) {
      object.Set(name, convertToNode(env, value));
    }
    return object;
  }
};

Value convertArray(const Napi::Array& array, int depth) {
  Value::Array elements;
  for (uint32_t index = 0; index < array.Length(); ++index) {
    elements.push_back(convertFromNode(array.Get(index), depth + 1));
  }
  return elements;
}

Value convertObject(const Napi::Object& object, int depth) {
  Value::Object properties;
  const Napi::Array names = object.GetPropertyNames();
  for (uint32_t index = 0; index < names.Length(); ++index) {
    const Napi::String name = names.Get(index).ToString();
    properties.push_back({name.Utf8Value(), convertFromNode(object.Get(name), depth + 1)});
  }
  return properties;
}

}  // namespace

Value convertFromNode(const Napi::Value& value, int depth) {
  if (depth > kMaxValueDepth) {
    return {};
  }
  switch (value.Type()) {
    case napi_boolean:
      return value.As<Napi::Boolean>().Value();
    case napi_number:
      return value.As<Napi::Number>().DoubleValue();
    case napi_string:
      return value.As<Napi::String>().Utf8Value();
    case napi_object:
      return value.IsArray() ? convertArray(value.As<Napi::Array>(), depth)
                             : convertObject(value.As<Napi::Object>(), depth);
    default:
      return {};
  }
}

Napi::Value convertToNode(Napi::Env env, const Value& value) {
  return std::visit(NodeValueFactory{env}, value.data);
}

}  // namespace undertone
