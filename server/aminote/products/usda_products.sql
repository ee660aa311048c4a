-- Joins the staging tables into one row for each product, with the reason to leave it out, if any.
CREATE TEMPORARY TABLE usda_products ON COMMIT DROP AS
WITH newest_versions AS (
    SELECT DISTINCT ON (key) *
    FROM usda_branded_foods JOIN usda_foods USING (fdc_id)
    ORDER BY key, published_on DESC, fdc_id DESC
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
    key,
    name,
    brand,
    -- The label rounds for one serving, so its values are restored to that basis.
    jsonb_build_object(
        'basis_grams', coalesce(serving_size, 100),
        'basis_unit', basis_unit,
        'zero_protein', NULL,
        'values',
        CAST(:blank_values AS jsonb)
        || jsonb_build_object(
            'protein', round(protein * coalesce(serving_size, 100) * 1e4) / 1e6,
            'kcal', round(kcal * coalesce(serving_size, 100) * 1e4) / 1e6
        )
        || CASE WHEN amino_acid_grams <= protein THEN coalesce(milligrams, '{}') ELSE '{}' END
    ) AS label,
    -- A prepared serving's weight can include water that the values do not.
    CASE WHEN serving_size IS NOT NULL AND NOT is_prepared
        THEN jsonb_build_object('label', serving_label, 'grams', serving_size)
    END AS serving,
    contains_aspartame,
    added_amino_acids,
    is_prepared,
    published_on AS source_date,
    name_words,
    CAST(name_words || ' ' || brand_words AS tsvector) AS search_vector
FROM newest_versions
LEFT JOIN amounts USING (fdc_id)
LEFT JOIN amino_acids USING (fdc_id)
