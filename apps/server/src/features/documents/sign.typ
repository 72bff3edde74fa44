// A zone's street sign. It is all outlines, so it can be enlarged to any size.
#let (issuer, title, action, note, code, name, host, qrSvg) = json(bytes(sys.inputs.page))

#let navy = rgb("#0B3C6F")

#set document(title: title.en + " " + code, author: issuer.en, date: none)
#set page(paper: "a4", margin: 12mm)
#set text(font: "IBM Plex Sans Arabic", fill: rgb("#101B2B"))
#set block(spacing: 0pt, width: 100%)

#let both(words, ..style) = grid(
  columns: (1fr, 1fr),
  column-gutter: 18pt,
  align: (left + horizon, right + horizon),
  { set text(lang: "en", ..style); par(words.en) },
  { set text(lang: "ar", ..style); par(words.ar) },
)

// The longer a code or a name, the smaller it is set.
#let code-size = calc.min(130pt, 480pt / code.len())
#let name-size = if calc.max(name.en.clusters().len(), name.ar.clusters().len()) > 36 { 13pt } else { 22pt }

#block(radius: 18pt, clip: true, stroke: 2pt + navy, height: 100%, grid(
  columns: 1fr,
  rows: (auto, 52mm, auto, 1fr, auto, auto),
  inset: (x: 22pt, y: 18pt),
  align: center + horizon,
  fill: (_, row) => (navy, rgb("#F5A11C"), rgb("#F6F4EF"), none, none, navy).at(row),
  both(title, size: 30pt, weight: "bold", fill: white),
  text(size: code-size, weight: "bold", code),
  both(name, size: name-size, weight: "bold"),
  grid.cell(inset: 0pt, {
    image(bytes(qrSvg), format: "svg", width: 96mm, alt: action.en)
    // For a driver to hold against the address that the camera shows, since stickers get put over codes.
    text(size: 18pt, weight: "bold", host)
  }),
  {
    both(action, size: 28pt, weight: "bold", fill: navy)
    v(20pt)
    both(note, size: 13pt)
  },
  both(issuer, size: 14pt, fill: white),
))
