<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test payment</title>
    <link rel="icon" href="data:," />
    <!-- fonts -->
    <style>
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        padding: 20px;
        background: linear-gradient(160deg, #24407a, #14213d);
        color: #171c26;
        font: 14px/20px Jakarta, sans-serif;
        text-rendering: geometricPrecision;
      }
      main {
        width: min(400px, 100%);
        overflow: hidden;
        border-radius: 16px;
        background: #fff;
      }
      header {
        padding: 12px 24px;
        background: #fff3d9;
        color: #8a5300;
        text-align: center;
      }
      section {
        display: grid;
        gap: 20px;
        padding: 28px 24px 24px;
        text-align: center;
      }
      h1 {
        font-size: 32px;
        line-height: 40px;
      }
      dl div {
        display: flex;
        justify-content: space-between;
        gap: 20px;
        padding: 12px 0;
        border-top: 1px solid #e3e6eb;
      }
      dt {
        color: #5b6472;
      }
      dd {
        overflow-wrap: anywhere;
        text-align: right;
      }
      fieldset {
        display: grid;
        gap: 10px;
        padding: 0;
        border: 0;
      }
      button {
        height: 52px;
        border: 1px solid #858e9c;
        border-radius: 12px;
        background: none;
        color: inherit;
        font: 800 16px Jakarta, sans-serif;
        cursor: pointer;
      }
      button[value='paid'] {
        border: 0;
        background: #ffb020;
        color: #1f1600;
      }
      button:active,
      button:disabled {
        opacity: 0.6;
      }
      #result {
        padding: 16px;
        border-radius: 12px;
        background: #fde9e7;
        color: #b3261e;
      }
      #result.paid {
        background: #e1f5ea;
        color: #0f6b3f;
      }
      [hidden],
      #result:empty {
        display: none;
      }
    </style>
  </head>
  <body>
    <main>
      <header><b>Test gateway.</b> No real money moves.</header>
      <section>
        <h1 id="amount">Test payment</h1>
        <dl hidden>
          <div>
            <dt>To</dt>
            <dd id="merchant"></dd>
          </div>
          <div>
            <dt>From</dt>
            <dd id="customerName"></dd>
          </div>
          <div>
            <dt>Method</dt>
            <dd id="method"></dd>
          </div>
          <div>
            <dt>Reference</dt>
            <dd id="reference"></dd>
          </div>
        </dl>
        <p id="result" role="status"></p>
        <fieldset hidden>
          <button value="paid">Pay</button>
          <button value="failed">Fail</button>
        </fieldset>
      </section>
    </main>
    <script type="module">
      const RESULTS = {
        pending: '',
        paid: 'Paid. Close this page and return to the app.',
        failed: 'The payment failed. Close this page and return to the app.',
        expired:
          'This payment has expired. Close this page and return to the app.',
        unknown:
          'There is no such payment. Close this page and return to the app.',
      };
      const paymentId = new URLSearchParams(location.search).get('paymentId');
      const buttons = document.querySelector('fieldset');
      const result = document.getElementById('result');

      const ask = async (path, options) => {
        const response = await fetch(path, options);
        if (!response.ok) {
          throw new Error(await response.text());
        }
        return response.json();
      };

      const show = async () => {
        const { outcome, details } = await ask(`pay/details${location.search}`);
        for (const [id, text] of Object.entries(details ?? {})) {
          document.getElementById(id).textContent = text;
        }
        document.querySelector('dl').hidden = !details;
        buttons.hidden = outcome !== 'pending';
        result.className = outcome;
        result.textContent = RESULTS[outcome];
      };

      const showTrouble = () => {
        buttons.disabled = false;
        result.textContent = 'The test gateway did not answer. Try again.';
      };

      for (const button of buttons.elements) {
        button.onclick = () => {
          buttons.disabled = true;
          ask('payments', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ paymentId, outcome: button.value }),
          })
            .then(show)
            .catch(showTrouble);
        };
      }
      show().catch(showTrouble);
    </script>
  </body>
</html>
