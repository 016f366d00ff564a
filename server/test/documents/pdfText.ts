import { inflateSync } from 'node:zlib';

function readStream(source, objectNumber) {
  const pattern = new RegExp(`\\n${objectNumber} 0 obj\\n.*?stream\\n(.*?)\\nendstream`, 's');
  return inflateSync(Buffer.from(pattern.exec(source)[1], 'latin1')).toString('latin1');
}

/** The text of each glyph of an embedded font, indexed by glyph id. */
function readGlyphTexts(source, fontName) {
  const [, fontNumber] = new RegExp(`/${fontName} (\\d+) 0 R`).exec(source);
  const [, mapNumber] = new RegExp(`\\n${fontNumber} 0 obj\\n.*?/ToUnicode (\\d+)`, 's').exec(
    source,
  );
  const ranges = readStream(source, mapNumber)
    .match(/\[.*?\]/gs)
    .join('');
  return ranges.match(/<.*?>/g).map((hex) => String.fromCharCode(...parseCodes(hex)));
}

function parseCodes(hex) {
  return hex.match(/[0-9a-f]{4}/g).map((code) => parseInt(code, 16));
}

/** The lines of text on each page of a PDF that pdfkit wrote. A missing glyph reads as NUL. */
export function readPdfPages(pdf) {
  const source = pdf.toString('latin1');
  const fontNames = new Set(source.match(/(?<=\/)F\d+(?= \d+ 0 R)/g));
  const glyphTexts = new Map([...fontNames].map((name) => [name, readGlyphTexts(source, name)]));

  return [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, contentNumber]) => {
    const textRuns = readStream(source, contentNumber).matchAll(/\/(F\d+) [\d.]+ Tf(.*?)ET/gs);
    return [...textRuns].map(([, fontName, operators]) => {
      const glyphIds = parseCodes(operators.match(/<.*?>/g).join(''));
      return glyphIds
        .map((glyphId) => glyphTexts.get(fontName)[glyphId])
        .join('')
        .trim();
    });
  });
}
