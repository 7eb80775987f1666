import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBounds, getHeight, getWidth, type Box, type Matrix } from './geometry';

type OperatorList = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;
type PathArguments = [paintOperator: number, path: [Float32Array | null]];

const MAX_RULE_THICKNESS = 3.5;
const MIN_RULE_LENGTH = 6;

/** The path commands of pdf.js, which it does not export. */
const PATH_COMMANDS = [
  { name: 'moveTo', operandCount: 2 },
  { name: 'lineTo', operandCount: 2 },
  { name: 'curveTo', operandCount: 6 },
  { name: 'quadraticCurveTo', operandCount: 4 },
  { name: 'closePath', operandCount: 0 },
] as const;

function transformPoint([x = 0, y = 0]: Float32Array, [a, b, c, d, e, f]: Matrix): Box {
  const left = a * x + c * y + e;
  const top = b * x + d * y + f;
  return { left, right: left, top, bottom: top };
}

/** Returns the vertices of each subpath. */
function decodePath(path: Float32Array, transform: Matrix): Box[][] {
  const subpaths: Box[][] = [];
  let offset = 0;
  while (offset < path.length) {
    const command = PATH_COMMANDS[path[offset] ?? -1];
    if (!command) break;
    offset += 1 + command.operandCount;
    if (command.name === 'moveTo') subpaths.push([]);
    const vertices = subpaths.at(-1) ?? [];
    if (command.name === 'closePath') vertices.push(...vertices.slice(0, 1));
    else vertices.push(transformPoint(path.subarray(offset - 2, offset), transform));
  }
  return subpaths;
}

function getEdges(vertices: Box[]): Box[] {
  return vertices.slice(1).map((_, index) => getBounds(vertices.slice(index, index + 2)));
}

function isRule(box: Box): boolean {
  const sides = [getWidth(box), getHeight(box)];
  return Math.min(...sides) <= MAX_RULE_THICKNESS && Math.max(...sides) >= MIN_RULE_LENGTH;
}

function getPathRules([paintOperator, [path]]: PathArguments, transform: Matrix): Box[] {
  if (!path || paintOperator === OPS.endPath) return [];
  const subpaths = decodePath(path, transform);
  const isFill = paintOperator === OPS.fill || paintOperator === OPS.eoFill;
  return (isFill ? subpaths.map(getBounds) : subpaths.flatMap(getEdges)).filter(isRule);
}

/** Returns the page's horizontal and vertical lines, whether stroked or drawn as thin rectangles. */
export function findRulingLines(operators: OperatorList, pageTransform: Matrix): Box[] {
  const rulesByPath: Box[][] = [];
  const savedTransforms: Matrix[] = [];
  let transform = pageTransform;
  for (const [index, operator] of operators.fnArray.entries()) {
    const operands: unknown = operators.argsArray[index];
    if (operator === OPS.save) {
      savedTransforms.push(transform);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedTransforms.push(transform);
      const [formMatrix] = operands as [Matrix | null];
      if (formMatrix) transform = Util.transform(transform, formMatrix) as Matrix;
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      transform = savedTransforms.pop() ?? pageTransform;
    } else if (operator === OPS.transform) {
      transform = Util.transform(transform, operands) as Matrix;
    } else if (operator === OPS.constructPath) {
      rulesByPath.push(getPathRules(operands as PathArguments, transform));
    }
  }
  return rulesByPath.flat();
}
