import {createPathAllocator} from './fileNames';

describe('createPathAllocator', () => {
  it.each([
    ['Guía de pertenencia · Rifle .30-06', 'Guia-de-pertenencia-Rifle-30-06'],
    ['La Cañada', 'La-Canada'],
    ['../../etc/passwd', 'etc-passwd'],
    ['C:\\a<b>|"c"?*\n\0', 'C-a-b-c'],
    ['.oculto. ', 'oculto'],
    ['🐗', 'sin-nombre'],
    ['', 'sin-nombre'],
    ['NUL', 'NUL-1'],
    ['com1', 'com1-1'],
    ['a'.repeat(300), 'a'.repeat(60)],
  ])('turns %j into %s', (name, expected) => {
    const path = createPathAllocator()('cotos', name);

    expect(path).toBe(`cotos/${expected}`);
  });

  it('numbers names that differ only in case or accents', () => {
    const allocatePath = createPathAllocator();

    const paths = ['Peña', 'pena 2', 'PENA', 'peña'].map(name =>
      allocatePath('cotos', name),
    );

    expect(paths).toEqual([
      'cotos/Pena',
      'cotos/pena-2',
      'cotos/PENA-3',
      'cotos/pena-4',
    ]);
  });
});
