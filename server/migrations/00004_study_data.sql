-- +goose Up

-- In each table, changed_at is the user's sync cursor at the row's last write, and the *updated_at
-- columns are client times that only decide conflicts. JSON is stored as text because MySQL and
-- MariaDB implement the JSON type differently.

CREATE TABLE notes (
    user_id              CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    id                   CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    body                 TEXT        NOT NULL,
    figure_id            VARCHAR(64) NULL,
    deleted              BOOLEAN     NOT NULL,
    edit_id              VARCHAR(64) NULL,
    conflict_versions    MEDIUMTEXT  NOT NULL,
    recent_write_digests TEXT        NOT NULL,
    created_at           DATETIME(3) NOT NULL,
    updated_at           DATETIME(3) NOT NULL,
    changed_at           DATETIME(6) NOT NULL,
    PRIMARY KEY (user_id, id),
    KEY notes_by_change (user_id, changed_at),
    KEY notes_by_deleted (user_id, deleted),
    CONSTRAINT notes_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE study_sets (
    user_id    CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    id         CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    title      VARCHAR(80)  NOT NULL,
    theme      VARCHAR(200) NOT NULL,
    figure_ids TEXT         NOT NULL,
    deleted    BOOLEAN      NOT NULL,
    created_at DATETIME(3)  NOT NULL,
    updated_at DATETIME(3)  NOT NULL,
    changed_at DATETIME(6)  NOT NULL,
    PRIMARY KEY (user_id, id),
    KEY study_sets_by_change (user_id, changed_at),
    CONSTRAINT study_sets_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE preferences (
    user_id                CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    translation_id         VARCHAR(16)  NULL,
    translation_updated_at DATETIME(3)  NULL,
    last_viewport          VARCHAR(255) NULL,
    viewport_updated_at    DATETIME(3)  NULL,
    changed_at             DATETIME(6)  NOT NULL,
    PRIMARY KEY (user_id),
    CONSTRAINT preferences_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE preferences;
DROP TABLE study_sets;
DROP TABLE notes;
