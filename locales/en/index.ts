import about from './about.json';
import account from './account.json';
import careTeam from './careTeam.json';
import common from './common.json';
import customFoods from './customFoods.json';
import daySheet from './daySheet.json';
import dataImport from './dataImport.json';
import devices from './devices.json';
import diagnoses from './diagnoses.json';
import errors from './errors.json';
import feeds from './feeds.json';
import food from './food.json';
import formula from './formula.json';
import growth from './growth.json';
import labs from './labs.json';
import medications from './medications.json';
import nearby from './nearby.json';
import nutrition from './nutrition.json';
import planning from './planning.json';
import plausibility from './plausibility.json';
import products from './products.json';
import recipes from './recipes.json';
import reports from './reports.json';
import research from './research.json';
import search from './search.json';
import settings from './settings.json';
import sickDays from './sickDays.json';
import startup from './startup.json';
import supplies from './supplies.json';
import targets from './targets.json';
import sync from './sync.json';
import today from './today.json';
import trends from './trends.json';
import urgency from './urgency.json';
import wellbeing from './wellbeing.json';

export const en = {
  about,
  account,
  careTeam,
  common,
  customFoods,
  daySheet,
  dataImport,
  devices,
  diagnoses,
  errors,
  feeds,
  food,
  formula,
  growth,
  labs,
  medications,
  nearby,
  nutrition,
  planning,
  plausibility,
  products,
  recipes,
  reports,
  research,
  search,
  settings,
  sickDays,
  startup,
  supplies,
  targets,
  sync,
  today,
  trends,
  urgency,
  wellbeing,
};
