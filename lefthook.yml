pre-commit:
  commands:
    format:
      glob: "*.{ts,tsx,js,mjs,json,css}"
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true
