import { Resvg } from '@resvg/resvg-js';

export function renderPng(svg: string, pixelSize: number): Buffer {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}
