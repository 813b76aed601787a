import expo.modules.peerlink.PeerSockets
import java.io.EOFException
import java.io.IOException
import java.net.InetSocketAddress
import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit
import kotlin.concurrent.thread
import kotlin.random.Random

private const val HOST = "127.0.0.1"
private const val TIMEOUT_SECONDS = 30L

/** A listener on a free loopback port, and one connection to it. */
private class ConnectedPair {
    private val acceptedId = CompletableFuture<Int>()
    val server = PeerSockets()
    val client = PeerSockets()
    val port = server.listen(InetSocketAddress(HOST, 0), { acceptedId.complete(it) }, { error(it) })
    val clientConnectionId = client.connect(InetSocketAddress(HOST, port))
    val serverConnectionId: Int = acceptedId.get(TIMEOUT_SECONDS, TimeUnit.SECONDS)
}

private fun runTest(
    name: String,
    body: ConnectedPair.() -> Unit,
) {
    val pair = ConnectedPair()
    pair.body()
    pair.client.closeAll()
    pair.server.closeAll()
    println("passed: $name")
}

private fun PeerSockets.receiveBytes(
    connectionId: Int,
    byteCount: Int,
): ByteArray {
    var bytes = ByteArray(0)
    while (bytes.size < byteCount) bytes += receive(connectionId)
    return bytes
}

fun main() {
    runTest("transfers 1 MB in each direction") {
        val bytes = Random(1).nextBytes(1_000_000)
        thread(isDaemon = true) {
            server.send(serverConnectionId, server.receiveBytes(serverConnectionId, bytes.size))
        }
        client.send(clientConnectionId, bytes)
        check(client.receiveBytes(clientConnectionId, bytes.size).contentEquals(bytes))
    }

    runTest("delivers the bytes sent before a close, then reports the end of the stream") {
        client.send(clientConnectionId, byteArrayOf(7))
        client.close(clientConnectionId)
        check(server.receive(serverConnectionId).contentEquals(byteArrayOf(7)))
        check(runCatching { server.receive(serverConnectionId) }.exceptionOrNull() is EOFException)
    }

    runTest("closeAll ends a pending receive") {
        val failure = CompletableFuture.supplyAsync { runCatching { server.receive(serverConnectionId) }.exceptionOrNull() }
        server.closeAll()
        check(failure.get(TIMEOUT_SECONDS, TimeUnit.SECONDS) is IOException)
    }

    runTest("send fails on a closed connection") {
        client.close(clientConnectionId)
        check(runCatching { client.send(clientConnectionId, byteArrayOf(7)) }.exceptionOrNull() is IOException)
    }

    runTest("listens on another port when the preferred port is in use") {
        val otherPort = client.listen(InetSocketAddress(HOST, port), {}, { error(it) })
        check(otherPort > 0 && otherPort != port)
    }
}
