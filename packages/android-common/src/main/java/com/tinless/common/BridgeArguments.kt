package com.tinless.common

import com.facebook.react.bridge.ReadableArray
import com.facebook.react.bridge.ReadableMap

fun ReadableMap.requireString(key: String): String =
    requireNotNull(getString(key)) { "$key must be a string, received null" }

fun ReadableArray.toStringList(): List<String> = List(size()) { index ->
    requireNotNull(getString(index)) { "Item $index must be a string, received null" }
}

fun ReadableArray.toMapList(): List<ReadableMap> = List(size()) { index ->
    requireNotNull(getMap(index)) { "Item $index must be an object, received null" }
}
