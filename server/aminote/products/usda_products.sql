-- Joins the staging tables into one row for each product, with the reason to leave it out, if any.
CREATE TEMPORARY TABLE usda_products ON COMMIT DROP AS
WITH newest_versions AS (
    SELECT DISTINCT ON (key COLLATE "C") *
    FROM usda_branded_foods JOIN usda_foods USING (fdc_id)
    ORDER BY key COLLATE "C", published_on DESC, fdc_id DESC
),
amounts AS (
    SELECT
        fdc_id,
        max(amount) FILTER (WHERE nutrient = 'protein') AS protein,
        max(amount) FILTER (WHERE nutrient = 'kcal') AS kcal
    FROM usda_nutrients
    GROUP BY fdc_id
),
-- USDA gives grams per 100 g. An amino acid of 0 stands for a missing value.
amino_acids AS (
    SELECT
        fdc_id,
        sum(amount) AS amino_acid_grams,
        jsonb_object_agg(nutrient, round(amount * coalesce(serving_size, 100) * 1e7) / 1e6)
            -- A value beside aspartame may or may not include the sweetener.
            FILTER (WHERE nutrient <> 'phe' OR NOT contains_aspartame) AS milligrams
    FROM usda_nutrients JOIN usda_branded_foods USING (fdc_id)
    WHERE nutrient NOT IN ('protein', 'kcal') AND amount > 0 AND amount <= 100
    GROUP BY fdc_id
)
SELECT
    CASE
        WHEN is_discontinued THEN 'discontinued'
        WHEN name = '' THEN 'no name'
        WHEN protein IS NULL THEN 'no protein value'
        WHEN protein NOT BETWEEN 0 AND 100 THEN 'impossible protein'
        WHEN kcal NOT BETWEEN 0 AND :max_kcal THEN 'impossible energy'
        WHEN protein = 0 AND coalesce(serving_size, 0) < :min_rounded_serving_size
            THEN 'protein 0 without a usable serving size'
    END AS exclusion,
    key COLLATE "C" AS key,
    name,
    brand,
    -- The label rounds for one serving, so its values are restored to that basis.
    coalesce(serving_size, 100) AS basis_grams,
    basis_unit,
    round(protein * coalesce(serving_size, 100) * 1e4) / 1e6 AS protein,
    round(kcal * coalesce(serving_size, 100) * 1e4) / 1e6 AS kcal,
    coalesce(CASE WHEN amino_acid_grams <= protein THEN milligrams END, '{}') AS amino_acids,
    serving_label,
    -- A prepared serving's weight can include water that the values do not.
    CASE WHEN NOT is_prepared THEN serving_size END AS serving_grams,
    contains_aspartame,
    added_amino_acids,
    is_prepared,
    published_on AS source_date,
    name_words COLLATE "C" AS name_words,
    CAST(name_words || ' ' || brand_words AS tsvector) AS search_vector
FROM newest_versions
LEFT JOIN amounts USING (fdc_id)
LEFT JOIN amino_acids USING (fdc_id)
