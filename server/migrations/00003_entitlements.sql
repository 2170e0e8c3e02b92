-- +goose Up
CREATE TABLE entitlements (
    purchase_ref          VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    user_id               CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
    product               VARCHAR(32) NOT NULL,
    status                ENUM('pending', 'active', 'refunded') NOT NULL,
    billing_provider      VARCHAR(32) NOT NULL,
    lookup_key            VARCHAR(2048) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    is_test               BOOLEAN NOT NULL,
    is_voided             BOOLEAN NOT NULL,
    needs_acknowledgement BOOLEAN NOT NULL,
    started_lookup        BIGINT NOT NULL,
    applied_lookup        BIGINT NOT NULL,
    granted_at            DATETIME(6) NULL,
    created_at            DATETIME(6) NOT NULL,
    PRIMARY KEY (purchase_ref),
    INDEX entitlements_user_status (user_id, status),
    INDEX entitlements_unfinished (status, needs_acknowledgement),
    CONSTRAINT entitlements_user FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

-- +goose Down
DROP TABLE entitlements;
