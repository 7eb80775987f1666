import type { ClassRow, items } from '../../src/db/schema/planner';

export interface SampleClass extends Pick<ClassRow, 'name' | 'code' | 'color' | 'meetings'> {
  /** Each has a title, a type, its distance in days from today, and a weight. */
  items: [string, (typeof items.$inferSelect)['type'], number, number | null][];
  notes: { fileName: string; text: string };
}

function listMeetings(weekdays: number[], start: string, end: string): ClassRow['meetings'] {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

const BIOLOGY_NOTES = `# Membrane transport

**Diffusion** is the movement of a substance from high concentration to low concentration. **Osmosis** is the movement of water across a membrane toward the side with more solute.

**Active transport** is the movement of a substance against its concentration gradient. Cells need active transport because diffusion only moves a substance down its gradient. **Endocytosis** is the process by which a cell folds its membrane around a particle to take it in.

# Cellular respiration

**Glycolysis** is the pathway that splits glucose into two molecules of pyruvate. It takes place in the cytoplasm. **Fermentation** is the process that regenerates NAD+ when no oxygen is available.

The **citric acid cycle** is a series of reactions that oxidizes acetyl groups to carbon dioxide. **Chemiosmosis** is the process that uses a proton gradient to make ATP.

# Organelles

A **ribosome** is a structure that assembles proteins from amino acids. A **lysosome** is an organelle that digests worn-out parts of the cell. The **Golgi apparatus** is an organelle that sorts and packages proteins. A **mitochondrion** is an organelle that makes most of the cell's ATP.`;

const ECONOMICS_NOTES = `# Demand and supply

The **law of demand** is the tendency of buyers to purchase less of a good as its price rises. The **equilibrium price** is the price at which buyers want exactly the quantity that sellers offer.

A **price ceiling** is a legal maximum on what sellers may charge. A **price floor** is a legal minimum on what buyers must pay. A binding ceiling causes a shortage because buyers want more than sellers offer.

# Costs

**Opportunity cost** is the value of the best alternative that a choice gives up. A **sunk cost** is an expense that has been paid and cannot be recovered. **Marginal cost** is the extra expense of producing one more unit. A **fixed cost** is an expense that does not change with output.`;

const HISTORY_NOTES = `# The road to revolution

The **Stamp Act** was a 1765 law that taxed printed paper in the colonies. The **Sons of Liberty** were groups of colonists who organized protests against British taxes. **Loyalists** were colonists who stayed faithful to the British crown.

# The new republic

The **Articles of Confederation** were the first written framework of the national government. **Federalism** is the division of power between a national government and the states. The **Great Compromise** was the agreement that created a Congress with two chambers.`;

const PSYCHOLOGY_NOTES = `# Learning

**Classical conditioning** is learning in which a neutral stimulus comes to trigger a response. **Operant conditioning** is learning in which consequences change how often a behavior occurs. **Shaping** is the practice of rewarding closer and closer approximations of a behavior.

# Memory

**Encoding** is the process of getting information into memory. **Retrieval** is the process of bringing stored information back into awareness. **Chunking** is the strategy of grouping items into meaningful units.`;

export const SAMPLE_CLASSES: SampleClass[] = [
  {
    name: 'Cell Biology',
    code: 'BIOL 110',
    color: '#08825D',
    meetings: listMeetings([1, 3, 5], '10:00', '10:50'),
    items: [
      ['Lab report 1', 'assignment', -20, 10],
      ['Quiz 1', 'quiz', -8, 5],
      ['Midterm 1', 'exam', 3, 20],
      ['Lab report 2', 'assignment', 10, 10],
      ['Research poster', 'assignment', 38, 25],
      ['Final exam', 'exam', 66, 30],
    ],
    notes: { fileName: 'Cell notes.txt', text: BIOLOGY_NOTES },
  },
  {
    name: 'Microeconomics',
    code: 'ECON 201',
    color: '#0874B8',
    meetings: listMeetings([2, 4], '11:00', '12:15'),
    items: [
      ['Problem Set 3', 'assignment', -14, 10],
      ['Problem Set 4', 'assignment', -7, 10],
      ['Problem Set 5', 'assignment', 0, 10],
      ['Midterm', 'exam', 16, 30],
      ['Final exam', 'exam', 64, 40],
    ],
    notes: { fileName: 'Markets and costs.txt', text: ECONOMICS_NOTES },
  },
  {
    name: 'US History to 1877',
    code: 'HIST 150',
    color: '#D92651',
    meetings: listMeetings([1, 3], '13:00', '14:15'),
    items: [
      ['Map quiz', 'quiz', -12, 10],
      ['Read chapter 9', 'reading', 1, null],
      ['Source analysis', 'assignment', 9, 25],
      ['Research essay', 'assignment', 44, 30],
      ['Final exam', 'exam', 67, 35],
    ],
    notes: { fileName: 'Revolution lecture.txt', text: HISTORY_NOTES },
  },
  {
    name: 'Intro to Psychology',
    code: 'PSYC 101',
    color: '#C74E08',
    meetings: listMeetings([2, 4], '15:00', '15:50'),
    items: [
      ['Reflection 1', 'assignment', -18, 10],
      ['Quiz 1', 'quiz', -5, 10],
      ['Quiz 2', 'quiz', 6, 10],
      ['Memory experiment', 'assignment', 23, 30],
      ['Final exam', 'exam', 65, 40],
    ],
    notes: { fileName: 'Learning and memory.txt', text: PSYCHOLOGY_NOTES },
  },
];
