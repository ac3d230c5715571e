# R8 rules for both apps. React Native's own rules keep every NativeModule and its methods.

# Protobuf Lite reads message fields by name. Health Services uses it, and Health Connect and
# DataStore (under react-native-keychain) each use a repackaged copy.
-keepclassmembers class * extends **.GeneratedMessageLite {
    <fields>;
}

# The watch's system library calls the ambient callback, and is absent at build time.
-keep class * extends com.google.android.wearable.compat.WearableActivityController$AmbientCallback {
    *;
}
-dontwarn com.google.android.wearable.**

# react-native-svg finds this method by name.
-keepclassmembers class com.facebook.react.views.view.ReactViewGroup {
    void setPointerEvents(com.facebook.react.uimanager.PointerEvents);
}

# BridgeModule uses an exception's class name as the code of a rejection, which the error log shows.
-keepnames class * extends java.lang.Throwable
-keepattributes SourceFile,LineNumberTable
