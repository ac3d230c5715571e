#include "ScriptShim.h"

#include <stdlib.h>
#include <string.h>

#include "quickjs.h"

// Half of a dispatch worker thread's stack.
#define MAX_STACK_BYTES (256 * 1024)

struct ShimEngine {
  JSRuntime *runtime;
  JSContext *context;
};

ShimEngine *shim_create_engine(void) {
  ShimEngine *engine = calloc(1, sizeof(ShimEngine));
  if (!engine) return NULL;

  engine->runtime = JS_NewRuntime();
  if (engine->runtime) engine->context = JS_NewContext(engine->runtime);
  if (!engine->context) {
    shim_destroy_engine(engine);
    return NULL;
  }
  JS_SetMaxStackSize(engine->runtime, MAX_STACK_BYTES);
  return engine;
}

void shim_destroy_engine(ShimEngine *engine) {
  if (engine->context) JS_FreeContext(engine->context);
  if (engine->runtime) JS_FreeRuntime(engine->runtime);
  free(engine);
}

/// Frees result, and returns a copy of its text or of the pending exception's.
static char *take_text(JSContext *context, JSValue result, bool *is_error) {
  *is_error = JS_IsException(result);
  JSValue value = *is_error ? JS_GetException(context) : result;
  const char *text = JS_ToCString(context, value);
  char *copy = text ? strdup(text) : NULL;
  JS_FreeCString(context, text);
  JS_FreeValue(context, value);
  return copy;
}

char *shim_evaluate_source(ShimEngine *engine, const char *source, bool *is_error) {
  JS_UpdateStackTop(engine->runtime);
  JSValue result = JS_Eval(engine->context, source, strlen(source), "script", JS_EVAL_TYPE_GLOBAL);
  return take_text(engine->context, result, is_error);
}

char *shim_call_function(ShimEngine *engine, const char *name, const char *argument, bool *is_error) {
  JSContext *context = engine->context;
  JS_UpdateStackTop(engine->runtime);
  JSValue argument_value = JS_NewString(context, argument);
  if (JS_IsException(argument_value)) return take_text(context, argument_value, is_error);

  JSValue global = JS_GetGlobalObject(context);
  JSValue function = JS_GetPropertyStr(context, global, name);
  JSValue result = JS_Call(context, function, global, 1, &argument_value);
  JS_FreeValue(context, function);
  JS_FreeValue(context, global);
  JS_FreeValue(context, argument_value);
  return take_text(context, result, is_error);
}
