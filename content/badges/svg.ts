export function drawPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawCircle(centerX: number, centerY: number, radius: number, color: string): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${color}"/>`;
}

export function drawEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

/** Draws a four-pointed star with concave sides. */
export function drawSparkle(centerX: number, centerY: number, radius: number, color: string): string {
  const top = `${centerX} ${centerY - radius}`;
  const right = `${centerX + radius} ${centerY}`;
  const bottom = `${centerX} ${centerY + radius}`;
  const left = `${centerX - radius} ${centerY}`;
  return drawPath(`M${[top, right, bottom, left, top].join(`Q${centerX} ${centerY} `)}Z`, color);
}

/** Rotates `elements` clockwise around the centre of the view box. */
export function rotateElements(degrees: number, elements: string[]): string {
  return `<g transform="rotate(${degrees} 48 48)">${elements.join('')}</g>`;
}

export function createSvg(elements: string[]): string {
  const group = `<g stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${group}</svg>`;
}
