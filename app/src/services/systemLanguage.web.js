export const deviceLanguage = offered =>
  navigator.languages
    .map(tag => tag.split('-')[0])
    .find(language => offered.includes(language)) ?? offered[0];

export function tellSystemLanguage({language, direction}) {
  Object.assign(document.documentElement, {lang: language, dir: direction});
}
