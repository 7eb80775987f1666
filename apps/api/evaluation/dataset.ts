import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { splitIntoPassages } from '../src/documents/passages';
import { decodeText } from '../src/documents/text/decodeText';
import type { StudySetRequest } from '../src/engines/studyEngine';
import { extractBlocks } from './extractBlocks';
import {
  courseLabelsSchema,
  syllabusLabelsSchema,
  type CourseLabels,
  type SyllabusLabels,
} from './labels';

export type Material = StudySetRequest['materials'][number];

export interface SyllabusCase extends SyllabusLabels {
  name: string;
  material: Material;
}

export interface CourseCase extends CourseLabels {
  name: string;
  materials: Material[];
}

export interface Dataset {
  syllabi: SyllabusCase[];
  courses: CourseCase[];
}

export class DatasetError extends Error {
  override readonly name = 'DatasetError';
}

/** Reports any failure of `read` as a `DatasetError` that names `path`. */
async function readPath<Result>(
  path: string,
  read: (path: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(path);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new DatasetError(`Cannot read ${path}:\n${reason}`, { cause: error });
  }
}

async function listDirectoryNames(directory: string): Promise<string[]> {
  const entries = await readPath(directory, (path) => readdir(path, { withFileTypes: true }));
  return entries
    .filter((entry) => !entry.isFile() && !entry.name.startsWith('.'))
    .map(({ name }) => name)
    .sort();
}

export function readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  return readPath(path, async () =>
    schema.parse(JSON.parse(decodeText(await readFile(path)) ?? '')),
  );
}

function readLabels<Labels>(directory: string, schema: z.ZodType<Labels>): Promise<Labels> {
  return readJson(join(directory, 'expected.json'), schema);
}

export async function readMaterial(path: string): Promise<Material> {
  const blocks = await readPath(path, async () =>
    extractBlocks(new Uint8Array(await readFile(path))),
  );
  if (blocks.length === 0) throw new DatasetError(`${path} has no text layer`);
  const id = randomUUID();
  const passages = splitIntoPassages(blocks).map((passage) => ({
    ...passage,
    id: randomUUID(),
    materialId: id,
  }));
  return { id, fileName: basename(path), passages };
}

async function readSyllabusCase(directory: string): Promise<SyllabusCase> {
  const labels = await readLabels(directory, syllabusLabelsSchema);
  const fileNames = (await readdir(directory)).filter((name) => name.startsWith('syllabus.'));
  const [fileName] = fileNames;
  if (!fileName || fileNames.length > 1)
    throw new DatasetError(
      `${directory} has ${fileNames.length} files named syllabus.*, expected 1`,
    );
  return {
    ...labels,
    name: basename(directory),
    material: await readMaterial(join(directory, fileName)),
  };
}

async function readCourseCase(directory: string): Promise<CourseCase> {
  const labels = await readLabels(directory, courseLabelsSchema);
  const materials = await Promise.all(
    labels.sources.map(({ fileName }) => readMaterial(join(directory, 'materials', fileName))),
  );
  return { ...labels, name: basename(directory), materials };
}

async function readGroup<Case>(
  directory: string,
  groupName: keyof Dataset,
  readCase: (caseDirectory: string) => Promise<Case>,
): Promise<Case[]> {
  if (!(await listDirectoryNames(directory)).includes(groupName)) return [];
  const cases: Case[] = [];
  for (const name of await listDirectoryNames(join(directory, groupName)))
    cases.push(await readCase(join(directory, groupName, name)));
  return cases;
}

/** Reads every label and document first, so that a faulty file is reported before a model runs. */
export async function readDataset(directory: string): Promise<Dataset> {
  const syllabi = await readGroup(directory, 'syllabi', readSyllabusCase);
  const courses = await readGroup(directory, 'courses', readCourseCase);
  if (syllabi.length + courses.length === 0)
    throw new DatasetError(`${directory} has no case under syllabi/ or courses/`);
  return { syllabi, courses };
}
