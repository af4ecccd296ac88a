export const importsModule = { name: 'imports' };
