package com.tinless.common

/** The names that the phone and the watch agree on. docs/sync.md describes the exchange. */
object DataLayerProtocol {
    /** Followed by the session id. */
    const val SESSION_PATH_PREFIX = "/sessions/"
    const val MESSAGE_PATH_PREFIX = "/messages/"

    /** Followed by the session id. */
    const val ACK_PATH_PREFIX = MESSAGE_PATH_PREFIX + "acks/"
    const val SETTINGS_PATH = MESSAGE_PATH_PREFIX + "settings"

    /** Followed by the profile id. */
    const val STYLE_PATH_PREFIX = MESSAGE_PATH_PREFIX + "styles/"

    /** Each app declares its capability in res/values/wear.xml. */
    const val PHONE_CAPABILITY = "tinless_phone"
    const val WATCH_CAPABILITY = "tinless_watch"
}
