package com.tinless.common

import android.content.Context
import android.net.Uri
import com.google.android.gms.tasks.Task
import com.google.android.gms.wearable.Asset
import com.google.android.gms.wearable.CapabilityClient
import com.google.android.gms.wearable.DataClient
import com.google.android.gms.wearable.DataEvent
import com.google.android.gms.wearable.DataItem
import com.google.android.gms.wearable.DataMapItem
import com.google.android.gms.wearable.PutDataMapRequest
import com.google.android.gms.wearable.Wearable
import kotlinx.coroutines.Dispatchers
import kotlinx.coroutines.channels.awaitClose
import kotlinx.coroutines.flow.Flow
import kotlinx.coroutines.flow.callbackFlow
import kotlinx.coroutines.tasks.await
import kotlinx.coroutines.withContext
import kotlinx.coroutines.withTimeout
import java.util.UUID

/**
 * Exchanges texts with the other device as data items, which wait while it is unreachable.
 * The suspending functions throw ApiException on a phone without Wear OS support.
 */
class DataLayer(context: Context) {
    private val dataClient = Wearable.getDataClient(context)
    private val capabilityClient = Wearable.getCapabilityClient(context)
    private val nodeClient = Wearable.getNodeClient(context)

    suspend fun putText(path: String, text: String) {
        val request = PutDataMapRequest.create(path)
        // A data item holds 100 KB. An asset has no such limit.
        request.dataMap.putAsset(TEXT_KEY, Asset.createFromBytes(text.toByteArray()))
        // The Data Layer ignores a put that changes nothing, so a repeat needs a new nonce.
        request.dataMap.putString(NONCE_KEY, UUID.randomUUID().toString())
        dataClient.putDataItem(request.asPutDataRequest().setUrgent()).awaitWithTimeout()
    }

    suspend fun listItems(pathPrefix: String): List<DataItem> {
        val uri = toUri(pathPrefix)
        val buffer = dataClient.getDataItems(uri, DataClient.FILTER_PREFIX).awaitWithTimeout()
        try {
            return buffer.map { it.freeze() }
        } finally {
            buffer.release()
        }
    }

    suspend fun hasItem(path: String): Boolean = listItems(path).any { it.uri.path == path }

    /** Returns a value that differs for each [putText] call, without reading the asset. */
    fun getNonce(item: DataItem): String? =
        DataMapItem.fromDataItem(item).dataMap.getString(NONCE_KEY)

    suspend fun readText(item: DataItem): String = withContext(Dispatchers.IO) {
        val asset = DataMapItem.fromDataItem(item).dataMap.getAsset(TEXT_KEY)
        requireNotNull(asset) { "Data item ${item.uri} has no asset named $TEXT_KEY" }
        val response = dataClient.getFdForAsset(asset).awaitWithTimeout()
        response.inputStream.use { it.readBytes().decodeToString() }
    }

    suspend fun deleteItem(path: String) {
        dataClient.deleteDataItems(toUri(path), DataClient.FILTER_LITERAL).awaitWithTimeout()
    }

    suspend fun hasConnectedNode(): Boolean =
        nodeClient.connectedNodes.awaitWithTimeout().isNotEmpty()

    suspend fun isInstalled(capability: String): Boolean =
        hasCapableNode(capability, CapabilityClient.FILTER_ALL)

    suspend fun isReachable(capability: String): Boolean =
        hasCapableNode(capability, CapabilityClient.FILTER_REACHABLE)

    /** Emits when an item under [pathPrefix] is created or replaced. */
    fun observeArrivals(pathPrefix: String): Flow<Unit> = callbackFlow {
        val listener = DataClient.OnDataChangedListener { events ->
            if (events.any { it.type == DataEvent.TYPE_CHANGED }) trySend(Unit)
        }
        dataClient.addListener(listener, toUri(pathPrefix), DataClient.FILTER_PREFIX)
        awaitClose { dataClient.removeListener(listener) }
    }

    /** Emits when a device with [capability] appears or disappears. */
    fun observeCapability(capability: String): Flow<Unit> = callbackFlow {
        val listener = CapabilityClient.OnCapabilityChangedListener { trySend(Unit) }
        capabilityClient.addListener(listener, capability)
        awaitClose { capabilityClient.removeListener(listener, capability) }
    }

    private suspend fun hasCapableNode(capability: String, nodeFilter: Int): Boolean =
        capabilityClient.getCapability(capability, nodeFilter).awaitWithTimeout().nodes.isNotEmpty()

    /** Both apps run these calls one at a time, so one that hangs would block every transfer. */
    private suspend fun <Value> Task<Value>.awaitWithTimeout(): Value =
        withTimeout(TIMEOUT_MS) { await() }

    /** The wildcard host matches an item whichever device created it. */
    private fun toUri(path: String): Uri = Uri.parse("wear://*$path")

    private companion object {
        const val TEXT_KEY = "text"
        const val NONCE_KEY = "nonce"
        const val TIMEOUT_MS = 30_000L
    }
}
