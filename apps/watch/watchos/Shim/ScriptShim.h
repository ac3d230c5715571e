// Only UTF-8 strings cross this interface, because JSValue has another layout on a watch with
// 32-bit pointers. Calls on one engine must not overlap, but may come from different threads.
#ifndef SCRIPT_SHIM_H
#define SCRIPT_SHIM_H

#include <stdbool.h>

typedef struct ShimEngine ShimEngine;

/// Returns NULL when memory is exhausted.
ShimEngine *shim_create_engine(void);
void shim_destroy_engine(ShimEngine *engine);

// Each returns its result as text, or an exception's description with *is_error set. The caller
// frees the text, which is NULL when memory is exhausted.
char *shim_evaluate_source(ShimEngine *engine, const char *source, bool *is_error);
char *shim_call_function(ShimEngine *engine, const char *name, const char *argument, bool *is_error);

#endif
