package com.tinless.common

import androidx.activity.ComponentActivity
import com.facebook.react.bridge.Arguments
import com.facebook.react.bridge.Promise
import com.facebook.react.bridge.ReactApplicationContext
import com.facebook.react.bridge.ReactContextBaseJavaModule
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.MainScope
import kotlinx.coroutines.cancel
import kotlinx.coroutines.launch

/** A native module whose methods start on the main thread, in the order of their calls. */
abstract class BridgeModule(protected val context: ReactApplicationContext) :
    ReactContextBaseJavaModule(context) {
    /** Cancelled when the JavaScript runtime is destroyed. */
    protected val scope: CoroutineScope = MainScope()

    override fun invalidate() {
        scope.cancel()
        super.invalidate()
    }

    /** Resolves [promise] with the result of [query], or rejects it with its exception. */
    protected fun runQuery(promise: Promise, query: suspend () -> Any?) {
        scope.launch {
            try {
                promise.resolve(toBridgeValue(query()))
            } catch (exception: Exception) {
                promise.reject(exception.javaClass.simpleName, exception)
            }
        }
    }

    /** Resolves [promise] with null after [command], or rejects it with its exception. */
    protected fun runCommand(promise: Promise, command: suspend () -> Unit) {
        runQuery(promise) {
            command()
            null
        }
    }

    /** Can be called from any thread. */
    protected fun emitEvent(eventName: String, body: Map<String, Any?> = emptyMap()) {
        context.emitDeviceEvent(eventName, Arguments.makeNativeMap(body))
    }

    protected fun requireActivity(): ComponentActivity =
        checkNotNull(context.currentActivity as? ComponentActivity) { "No activity is running" }

    private fun toBridgeValue(value: Any?): Any? = when (value) {
        is List<*> -> Arguments.makeNativeArray(value)
        is Map<*, *> -> Arguments.makeNativeMap(value.mapKeys { it.key.toString() })
        else -> value
    }
}
