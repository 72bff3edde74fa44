// A statement: one table in one language, over as many pages as it takes.
#let (locale, issuer, title, subtitle, headings, rows, totals, note) = json(bytes(sys.inputs.page))

#let navy = rgb("#0B3C6F")
#let muted = rgb("#566173")

#set document(title: title, author: issuer, date: none)
#set page(paper: "a4", margin: 16mm, numbering: "1")
#set text(font: "IBM Plex Sans Arabic", size: 9.5pt, fill: rgb("#101B2B"), lang: locale)

#block(fill: navy, inset: 14pt, radius: 10pt, width: 100%, {
  set text(fill: white)
  par(issuer)
  par(text(size: 17pt, weight: "bold", title))
  par(subtitle)
})

#table(
  columns: (auto, auto, 1fr, auto, auto),
  align: (start, start, start, end, end),
  inset: (x: 6pt, y: 8pt),
  stroke: (x: none, y: 0.5pt + rgb("#E3E0D8")),
  table.header(..headings.map(heading => text(fill: muted, heading))),
  ..rows.flatten().map(cell => table.cell(breakable: false, cell)),
  ..totals.map(strong),
)

#text(size: 8.5pt, fill: muted, note)
