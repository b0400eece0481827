export {notesFor} from './character.js';
export {mixLayers, productLayers, recipeLayers} from './layers.js';
export {estimateLongevity, longevityBand, weightClass} from './longevity.js';
export {nearestProducts} from './nearest.js';
export {
  layerLeaders,
  leadingAccords,
  leadingNotes,
  noteStrength,
} from './prominence.js';
export {NOTES_PER_LAYER, noteProblem, recipeProblem} from './recipe.js';
export {STARTER_NOTES} from './starterNotes.js';
export {suggestRecipe} from './suggestion.js';
export {
  elapsedAt,
  layerSpans,
  leadersAt,
  leadingLayerAt,
  positionOf,
  presenceAt,
} from './wear.js';
