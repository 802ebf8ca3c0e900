import java.io.File
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.jsonObject
import scot.stramash.widgets.core.DocumentFolder
import scot.stramash.widgets.core.Lookup
import scot.stramash.widgets.core.OwnOptions
import scot.stramash.widgets.core.ResolvedRow
import scot.stramash.widgets.core.TableSize
import scot.stramash.widgets.core.child
import scot.stramash.widgets.core.children
import scot.stramash.widgets.core.text
import scot.stramash.widgets.core.textOrNull
import scot.stramash.widgets.core.time

// Stores a scenario's documents, then prints each of its widgets on a line. See kotlin.test.ts.

private fun describe(row: ResolvedRow): String = with(row) {
    val figures = with(standing) { listOf(played, won, drawn, lost, row.goalDiff, points) }
    val identity = listOf(position, club.shortName, club.badge, club.initials)
    (identity + figures + listOf(summary, zone?.colour, splitLineBelow, marked, spoken))
        .joinToString("|")
}

private fun describe(lookup: Lookup, request: JsonObject): String {
    val size = TableSize.entries.first { it.key == request.text("size") }
    val saved = OwnOptions(request.child("own")::textOrNull).toFields()
    val widget = lookup.resolve(size, OwnOptions(saved::get), request.time("now"))
    val heading = listOf(widget.division.name, widget.division.link, widget.showBadges)
    val table = widget.table?.run { listOf(stale, statusLabel("Updated")) + rows.map(::describe) }
    return (heading + table.orEmpty()).joinToString("|")
}

fun main(args: Array<String>) {
    val file = File(args.single())
    val scenario = Json.parseToJsonElement(file.readText()).jsonObject
    val folder = DocumentFolder(file.resolveSibling("widgets"))
    for (write in scenario.children("writes")) folder.write(write.text("name"), write.text("json"))
    val lookup = folder.load(scenario.text("bundled"))
    for (request in scenario.children("requests")) println(describe(lookup, request))
}
