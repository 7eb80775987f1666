import { describe, expect, test } from 'vitest';
import { buildListItem, buildParagraph } from '../../../../../test/blocks';
import { buildStudySetRequest, GEOLOGY_NOTES } from '../../../../../test/studySets';
import { generateStudySet } from '../generateStudySet';

async function generateQuestions(blocks, fields = {}) {
  const request = buildStudySetRequest(blocks, { type: 'practice_exam', ...fields });
  return (await generateStudySet(request)).questions;
}

async function generateQuestion(text: string, fields = {}) {
  return (await generateQuestions([buildParagraph(text)], fields))[0];
}

function buildList(...texts: string[]) {
  return texts.map((text) => buildListItem(text));
}

describe('a set', () => {
  test('mixes multiple choice and short answer', async () => {
    const questions = await generateQuestions(GEOLOGY_NOTES);

    expect(new Set(questions.map(({ kind }) => kind))).toEqual(new Set(['mcq', 'short']));
  });

  test('is shorter than its size rather than asking about a remark', async () => {
    const blocks = [...GEOLOGY_NOTES, buildListItem('Quartzite: the main topic of the next unit')];

    expect(await generateQuestions(blocks)).toHaveLength(8);
  });

  test('covers a vocabulary list', async () => {
    const blocks = buildList('roca - rock', 'arena - sand', 'cerro - hill', 'lago - lake');

    expect(await generateQuestions(blocks)).toHaveLength(4);
  });

  test('covers a glossary in another language', async () => {
    const terms = ['Basalto', 'Granito', 'Mármol', 'Pizarra', 'Caliza', 'Arenisca'];
    const origins = ['volcanes', 'plutones', 'canteras', 'montañas', 'mares', 'desiertos'];
    const blocks = buildList(
      ...terms.map((term, index) => `${term}: roca que se halla en los ${origins[index]}`),
    );

    expect(await generateQuestions(blocks)).toHaveLength(6);
  });

  test('falls back to blanks in notes that define nothing', async () => {
    const question = await generateQuestion('Glaciers carve deep valleys into mountain ranges.');

    expect(question).toMatchObject({ kind: 'short', answer: 'Glaciers' });
  });
});

test('a lecture that defines nothing gets blanks for its recurring technical terms', async () => {
  const talk = ['magma', 'caldera', 'fumarole'].flatMap((term) =>
    Array(3).fill(`So let's look at the ${term}.`),
  );
  const statement = 'The magma contains dissolved sulfur, chlorine and carbon dioxide.';

  const question = await generateQuestion([...talk, statement].join(' '));

  expect(question).toMatchObject({ answer: 'Magma', choices: ['Magma', 'Caldera', 'Fumarole'] });
});

describe('wrong choices', () => {
  test('come from the same topic', async () => {
    const [{ choices }] = await generateQuestions(GEOLOGY_NOTES, { topicNames: ['Rock Types'] });

    expect(choices?.toSorted()).toEqual(['Basalt', 'Granite', 'Marble', 'Shale']);
  });

  test('include no term of the class while the sources have enough', async () => {
    const classCards = [{ front: 'Obsidian', back: 'A dark glass that forms when lava cools.' }];

    const questions = await generateQuestions(GEOLOGY_NOTES, { classCards });

    expect(questions.flatMap(({ choices }) => choices)).not.toContain('Obsidian');
  });

  test('include no card front that is not a term', async () => {
    const classCards = [
      { front: 'Slate', back: 'A rock that splits into sheets.' },
      { front: 'Chalk', back: 'A soft white limestone.' },
      { front: 'Why does pumice float?', back: 'It traps gas' },
    ];

    const [{ choices }] = await generateQuestions([GEOLOGY_NOTES[2]], { classCards });

    expect(choices?.toSorted()).toEqual(['Basalt', 'Chalk', 'Slate']);
  });

  test('are years if the answer is one', async () => {
    const events = buildList(
      '1815 - Tambora erupts in Indonesia',
      '1883 - Krakatoa destroys its island',
      '1902 - Pelée buries a town',
    );

    const questions = await generateQuestions([...GEOLOGY_NOTES, ...events]);

    const question = questions.find(({ answer }) => answer === '1815');
    expect(question?.choices?.toSorted()).toEqual(['1815', '1883', '1902']);
  });

  test('include no broader or narrower term, which could also be right', async () => {
    const blocks = [
      ...GEOLOGY_NOTES,
      buildListItem('Arcuate delta: a fan of sediment with a curved edge'),
    ];

    const questions = await generateQuestions(blocks);

    const counts = questions
      .filter(({ citation }) => /delta/i.test(citation.snippet))
      .map(
        ({ choices, answer }) =>
          (choices ?? [answer]).filter((choice) => /delta|fan/i.test(choice)).length,
      );
    expect(counts).toEqual([1, 1]);
  });

  test('include a term that differs only in its numeral', async () => {
    const questions = await generateQuestions(
      buildList(
        'Type I kerogen: organic matter that comes from lake algae',
        'Type II kerogen: organic matter that comes from marine plankton',
        'Type III kerogen: organic matter that comes from land plants',
      ),
    );

    expect(questions.map(({ choices }) => choices?.length)).toEqual([3, 3, 3]);
  });

  test('agree in number and capitals', async () => {
    const [{ choices }] = await generateQuestions(
      buildList(
        'Sea Stacks: pillars of rock that stand off a coast',
        'blowhole: a shaft through which waves force spray',
        'Estuaries: river mouths where fresh and salt water mix',
      ),
    );

    expect(choices?.toSorted()).toEqual(['Blowhole', 'Estuary', 'Sea stack']);
  });
});

describe('a prompt', () => {
  test.each([
    [
      'Rivers abandon tight bends and leave a lake called an oxbow.',
      'Fill in the blank.\nRivers abandon tight bends and leave a lake called a(n) _____.',
    ],
    [
      'The porosity of a rock is the percentage of its volume that holds air or water.',
      'Fill in the blank.\nThe _____ of a rock is the percentage of its volume that holds air or water.',
    ],
    [
      'A tarn is a small lake in a mountain hollow. It fills with meltwater.',
      'Which term matches this description?\nA small lake in a mountain hollow. It fills with meltwater.',
    ],
    ['GPR: ground penetrating radar', 'What does “GPR” stand for?'],
    [
      'Stages of a river: youth, maturity, old age, rejuvenation',
      'Stages of a river\nWhat comes right after “youth”?',
    ],
    [
      'Types of lava: basaltic, andesitic, rhyolitic',
      'Complete the list.\nTypes of lava: _____, andesitic, rhyolitic',
    ],
    [
      'Phases of matter: solid, gas, liquid, plasma',
      'Complete the list.\nPhases of matter: _____, gas, liquid, plasma',
    ],
  ])('is written for %j', async (text, expectedPrompt) => {
    expect((await generateQuestion(text)).prompt).toBe(expectedPrompt);
  });
});

test('a description that spells out its acronym is not asked', async () => {
  const questions = await generateQuestions(
    buildList(
      'GPR: ground penetrating radar that maps buried ice',
      'DEM: a grid of ground heights over a region',
      'XRF: a ground test that names elements by their glow',
    ),
  );

  expect(questions.filter(({ citation }) => citation.snippet.startsWith('GPR'))).toEqual([]);
});

describe('a trend', () => {
  test('is asked although another has the same answer', async () => {
    const questions = await generateQuestions([
      buildParagraph('As the depth of a mine increases, the rock temperature rises.'),
      buildParagraph('As the slope of a river increases, the water speed rises.'),
    ]);

    expect(questions.map(({ answer }) => answer)).toEqual(['rises', 'rises']);
  });

  test('is asked with its opposite among the choices', async () => {
    const question = await generateQuestion(
      'As the depth of a mine increases, the rock temperature rises.',
    );

    expect(question).toMatchObject({
      answer: 'rises',
      choices: ['rises', 'falls', 'does not change'],
    });
  });

  test('is not asked if "also" gives its direction away', async () => {
    const question = await generateQuestion(
      'As the depth of a mine increases, the rock temperature also rises.',
    );

    expect(question).toBeUndefined();
  });
});

test('an explanation gives the term with its definition', async () => {
  const [{ explanation }] = await generateQuestions([GEOLOGY_NOTES[2]]);

  expect(explanation).toBe('Basalt: a dark rock that forms when lava cools quickly.');
});

test('an explanation adds the term that is easiest to confuse', async () => {
  const [{ explanation, choices }] = await generateQuestions(GEOLOGY_NOTES, {
    topicNames: ['Rock Types'],
  });

  expect(explanation).toContain(`Don’t confuse it with “${choices?.[1]}”: a `);
});
