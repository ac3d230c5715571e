package com.tinless.common

import java.io.File
import java.io.FileOutputStream
import java.io.IOException
import java.nio.file.Files
import java.nio.file.StandardCopyOption

/** One flat directory of UTF-8 files. A write is synced to storage before it returns. */
class FileStore(private val directory: File) {
    fun listNames(): List<String> {
        if (!directory.exists()) return emptyList()
        val names = directory.list() ?: throw IOException("Could not list $directory")
        return names.filter(NAME_PATTERN::matches).sorted()
    }

    fun readText(name: String): String = resolveFile(name).readText()

    /** After a crash the file holds the old text or the new text, never a part of either. */
    fun writeText(name: String, text: String) {
        val file = resolveFile(name)
        val temporaryFile = File(directory, ".$name.tmp")
        try {
            writeAndSync(temporaryFile, text, shouldAppend = false)
            Files.move(temporaryFile.toPath(), file.toPath(), StandardCopyOption.ATOMIC_MOVE)
        } finally {
            temporaryFile.delete()
        }
    }

    fun appendText(name: String, text: String) {
        writeAndSync(resolveFile(name), text, shouldAppend = true)
    }

    fun deleteFile(name: String) {
        Files.deleteIfExists(resolveFile(name).toPath())
    }

    private fun resolveFile(name: String): File {
        require(NAME_PATTERN.matches(name)) { "name must match $NAME_PATTERN, received \"$name\"" }
        return File(directory, name)
    }

    private fun writeAndSync(file: File, text: String, shouldAppend: Boolean) {
        Files.createDirectories(directory.toPath())
        FileOutputStream(file, shouldAppend).use { stream ->
            stream.write(text.toByteArray())
            stream.fd.sync()
        }
    }

    private companion object {
        /** Excludes path separators, "..", and the leading dot of a temporary file. */
        val NAME_PATTERN = Regex("[A-Za-z0-9_-][A-Za-z0-9_.-]{0,127}")
    }
}
