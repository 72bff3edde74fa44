// Every document: English down the left of the page, and Arabic down the right.
#let (sides, tone, qrSvg) = json(bytes(sys.inputs.page))

#let navy = rgb("#0B3C6F")
#let muted = rgb("#566173")
#let rule = 0.5pt + rgb("#E3E0D8")
#let (tone-ink, tone-fill) = (
  good: ("#17693F", "#E1F3E8"),
  warning: ("#855200", "#FDF0D5"),
  bad: ("#B3261E", "#FBE7E5"),
).at(tone).map(rgb)

#set document(title: sides.en.title + " · " + sides.ar.title, author: sides.en.issuer, date: none)
#set page(paper: "a5", margin: 10mm, footer: context {
  let pages = counter(page)
  if pages.final().first() > 1 {
    set text(size: 8.5pt, fill: muted)
    align(center, sides.en.facts.first().at(1) + " · " + pages.display("1 / 1", both: true))
  }
})
#set text(font: "IBM Plex Sans Arabic", size: 11pt, fill: rgb("#101B2B"))
#set block(spacing: 0pt, width: 100%, breakable: false)
#set par(leading: 6pt)

#let both(write) = grid(
  columns: (1fr, 1fr),
  column-gutter: 12pt,
  align: (left, right),
  { set text(lang: "en"); par(write(sides.en)) },
  { set text(lang: "ar"); par(write(sides.ar)) },
)

#let fact((label, value, ..), size: 11pt) = {
  text(size: 8.5pt, fill: muted, label)
  linebreak()
  text(size: size, weight: "bold", value)
}

#block(radius: 10pt, clip: true, {
  block(fill: navy, inset: 14pt, {
    set text(fill: white)
    both(side => text(size: 9.5pt, fill: rgb("#CFDDEE"), side.issuer))
    v(12pt)
    set par(leading: 10pt)
    both(side => text(size: 17pt, weight: "bold", side.title))
  })
  block(fill: rgb("#F5A11C"), height: 3pt)
  block(fill: rgb("#F6F4EF"), inset: 14pt, {
    set par(leading: 10pt)
    both(side => fact(side.headline, size: 18pt))
  })
  block(fill: tone-fill, inset: (x: 14pt, y: 9pt), {
    both(side => text(fill: tone-ink, weight: "bold", side.standing))
  })
})
#v(4pt)

// The fewer the facts, the larger they are set.
#let count = sides.en.facts.len()
#let row-padding = if count > 10 { 4pt } else if count > 8 { 7pt } else if count > 5 { 10pt } else { 15pt }
#let value-size = if count > 5 or qrSvg != none { 11pt } else { 14pt }
#for index in range(count) {
  let fill = if "startsGroup" in sides.en.facts.at(index).at(2, default: ()) { rgb("#E6EEF7") }
  block(fill: fill, inset: (x: 14pt, y: row-padding), stroke: (bottom: rule), {
    set par(leading: value-size * 0.6)
    both(side => fact(side.facts.at(index), size: value-size))
  })
}

#if qrSvg != none {
  v(1fr)
  align(center, image(bytes(qrSvg), format: "svg", width: 62mm, alt: sides.en.title))
}

#v(1fr)
#block(inset: (x: 14pt, top: 10pt), {
  both(side => text(size: 8.5pt, fill: muted, side.notes.join("\n")))
})
