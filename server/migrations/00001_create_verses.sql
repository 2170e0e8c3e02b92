-- +goose Up
CREATE TABLE verses (
    translation_id VARCHAR(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    book CHAR(3) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    chapter SMALLINT UNSIGNED NOT NULL,
    number SMALLINT UNSIGNED NOT NULL,
    -- Empty when the translation omits the verse.
    text VARCHAR(2000) NOT NULL,
    PRIMARY KEY (translation_id, book, chapter, number)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE verses;
