#root {
    flex-direction: column;
}

.dev-panel-button {
    position: fixed;
    top: 0;
    left: 50%;
    padding: 1px 10px;
    border: 0;
    border-radius: 0 0 6px 6px;
    background: #444;
    color: #fff;
    font: 600 10px/14px system-ui;
    transform: translateX(-50%);
    cursor: pointer;
}

.dev-sheet {
    box-sizing: border-box;
    width: min(100%, 420px);
    max-width: none;
    max-height: 85%;
    margin-bottom: 0;
    padding: 16px;
    border: 0;
    border-radius: 16px 16px 0 0;
    color-scheme: light dark;
    font: 14px/20px system-ui;

    &::backdrop {
        background: #0006;
    }

    header,
    label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
        margin-bottom: 6px;
    }

    h2 {
        margin: 0;
        font-size: 18px;
    }

    h3 {
        margin: 14px 0 6px;
        font-size: 14px;
    }

    button,
    input,
    select {
        min-height: 32px;
        font: inherit;
    }

    pre {
        overflow-wrap: anywhere;
        white-space: pre-wrap;
        font: inherit;
    }
}

.dev-buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-bottom: 6px;
}
