import {
  CATALOG_FORMATS,
  FORMAT_NAMES,
  PLATFORMS,
} from "@lotwright/core/platforms";

export const FORMAT_OPTIONS = FORMAT_NAMES.map(value => ({
  value,
  label: CATALOG_FORMATS[value].label,
}));

export const PLATFORM_OPTIONS = [null, ...PLATFORMS].map(value => ({
  value,
  label: value ? CATALOG_FORMATS[value].label : "None",
}));
