#pragma once

#include <napi.h>

#include "facade/Value.h"

// JavaScript thread.
namespace undertone {

// A function, a symbol, a bigint and anything deeper than kMaxValueDepth become null.
Value convertFromNode(const Napi::Value& value, int depth = 0);

Napi::Value convertToNode(Napi::Env env, const Value& value);

}  // namespace undertone
