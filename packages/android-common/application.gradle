// Applied by the app module of both apps. The Data Layer connects only apps that have the same
// application id and signing key. Debug builds share Android's default ~/.android/debug.keystore.

def repositoryDirectory = rootProject.file("../../..")
def commonDirectory = new File(repositoryDirectory, "packages/android-common")
def nodeModulesDirectory = new File(repositoryDirectory, "node_modules")

/** Returns the environment variable or Gradle property called name, or an empty string. */
def readBuildSetting = { String name ->
    providers.environmentVariable(name).orElse(providers.gradleProperty(name)).getOrElse("")
}
ext.readBuildSetting = readBuildSetting

def signingSettings = [
    "TINLESS_KEYSTORE_PATH",
    "TINLESS_KEYSTORE_PASSWORD",
    "TINLESS_KEY_ALIAS",
    "TINLESS_KEY_PASSWORD",
].collectEntries { name -> [(name): readBuildSetting(name)] }
def missingSettingNames = signingSettings.findAll { name, value -> value.isEmpty() }.keySet()

react {
    reactNativeDir = new File(nodeModulesDirectory, "react-native")
    codegenDir = new File(nodeModulesDirectory, "@react-native/codegen")
    cliFile = new File(nodeModulesDirectory, "react-native/cli.js")
    hermesCommand = new File(nodeModulesDirectory, "hermes-compiler/hermesc").path + "/%OS-BIN%/hermesc"
    autolinkLibrariesWithApp()
}

// The bundle task tracks only the app's own directory. Without these inputs, a release built after
// a change to a shared package or a dependency would reuse the previous JavaScript.
def sharedSources = fileTree(dir: new File(repositoryDirectory, "packages"), include: "*/src/**/*.js")
tasks.matching { task -> task.name ==~ /createBundle\w+JsAndAssets/ }.configureEach { task ->
    task.inputs.files(sharedSources, new File(repositoryDirectory, "package-lock.json"))
}

android {
    ndkVersion = rootProject.ext.ndkVersion
    buildToolsVersion = rootProject.ext.buildToolsVersion
    compileSdk = rootProject.ext.compileSdkVersion

    defaultConfig {
        minSdk = rootProject.ext.minSdkVersion
        targetSdk = rootProject.ext.targetSdkVersion
    }

    buildTypes {
        release {
            // shrinkResources stays off: only Play services reads android_wear_capabilities, by name.
            minifyEnabled = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"), new File(commonDirectory, "proguard-rules.pro"))
        }
    }

    sourceSets {
        main {
            java.srcDir(new File(commonDirectory, "src/main/java"))
            res.srcDir(new File(commonDirectory, "src/main/res"))
            // React Native looks for a font family at fonts/FAMILY.ttf among the assets.
            assets.srcDir(new File(repositoryDirectory, "assets"))
        }
    }
}

if (missingSettingNames.isEmpty()) {
    android {
        signingConfigs {
            release {
                storeFile = file(signingSettings.TINLESS_KEYSTORE_PATH)
                storePassword = signingSettings.TINLESS_KEYSTORE_PASSWORD
                keyAlias = signingSettings.TINLESS_KEY_ALIAS
                keyPassword = signingSettings.TINLESS_KEY_PASSWORD
            }
        }
        buildTypes {
            release {
                signingConfig = signingConfigs.release
            }
        }
    }
} else {
    tasks.matching { task -> task.name == "preReleaseBuild" }.configureEach {
        doFirst {
            throw new GradleException("A release build needs the settings ${missingSettingNames.join(", ")}")
        }
    }
}

dependencies {
    // The React Native Gradle plugin sets the versions of these two.
    implementation("com.facebook.react:react-android")
    implementation("com.facebook.react:hermes-android")

    implementation("androidx.activity:activity-ktx:1.10.1")
    implementation("androidx.core:core-ktx:1.16.0")
    implementation("androidx.core:core-splashscreen:1.0.1")
    implementation("androidx.lifecycle:lifecycle-runtime-ktx:2.8.7")
    implementation("com.google.android.gms:play-services-wearable:19.0.0")
    implementation("org.jetbrains.kotlinx:kotlinx-coroutines-android:1.10.2")
    implementation("org.jetbrains.kotlinx:kotlinx-coroutines-play-services:1.10.2")
}
