// These return SVG path data. Concatenated, hundreds of shapes render as one native view.

export function buildCirclePath(centerX: number, centerY: number, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX} ${centerY}m${-radius} 0${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0z`;
}

export function buildRoundedSquarePath(
  centerX: number,
  centerY: number,
  size: number,
  radius: number,
): string {
  const edgeLength = size - 2 * radius;
  const cornerArc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${centerX} ${centerY}m${-edgeLength / 2} ${-size / 2}` +
    `h${edgeLength}${cornerArc} ${radius} ${radius}` +
    `v${edgeLength}${cornerArc} ${-radius} ${radius}` +
    `h${-edgeLength}${cornerArc} ${-radius} ${-radius}` +
    `v${-edgeLength}${cornerArc} ${radius} ${-radius}z`
  );
}
