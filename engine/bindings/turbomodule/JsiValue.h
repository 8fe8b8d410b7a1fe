#pragma once

#include <jsi/jsi.h>
#include <react/bridging/Base.h>

#include "facade/Value.h"

namespace facebook::react {

// Lets the generated spec pass and return undertone::Value. JavaScript thread.
template <>
struct Bridging<undertone::Value> {
  // A function, a symbol, a bigint and anything deeper than kMaxValueDepth become null.
  static undertone::Value fromJs(jsi::Runtime& runtime, const jsi::Object& object);
  static jsi::Value toJs(jsi::Runtime& runtime, const undertone::Value& value);
};

}  // namespace facebook::react
