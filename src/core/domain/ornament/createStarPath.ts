/** Returns the SVG path of the eight-point star: two squares, one turned by 45 degrees. */
export function createStarPath(centerX: number, centerY: number, radius: number): string {
  const innerRadius = radius * (Math.SQRT1_2 / Math.cos(Math.PI / 8));
  const points = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const distance = index % 2 === 0 ? radius : innerRadius;
    return `${(centerX + distance * Math.sin(angle)).toFixed(2)} ${(centerY - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}
